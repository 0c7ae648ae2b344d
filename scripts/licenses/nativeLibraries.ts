export const META = 'Meta Platforms, Inc. and affiliates';

/**
 * The libraries that Gradle and CMake add to a release build, from the build files of React Native
 * and the Expo modules. Each row is a name, an SPDX identifier and the copyright holder.
 */
export const NATIVE_LIBRARIES: [name: string, license: string, holder: string][] = [
  ['Android Jetpack and Material Components', 'Apache-2.0', 'The Android Open Source Project'],
  ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd.'],
  ['Boost', 'BSL-1.0', 'The Boost authors'],
  ['Brotli', 'MIT', 'The Brotli Authors'],
  ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['Firebase Android SDK', 'Apache-2.0', 'Google LLC'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly, fbjni and SoLoader', 'Apache-2.0', META],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Hermes, Yoga and Fresco', 'MIT', META],
  ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['OkHttp, Okio and zstd-kmp', 'Apache-2.0', 'Square, Inc.'],
  ['OpenSSL', 'Apache-2.0', 'The OpenSSL Project Authors'],
  ['ShortcutBadger', 'Apache-2.0', 'Leo Lin'],
  ['SQLCipher', 'BSD-3-Clause', '2008-2024, ZETETIC LLC'],
  ['Zstandard', 'BSD-3-Clause', META],
];
