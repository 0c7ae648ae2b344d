export { default as common } from './common.json';
export { default as formats } from './formats.json';
export { default as goals } from './goals.json';
export { default as home } from './home.json';
export { default as onboarding } from './onboarding.json';
export { default as startup } from './startup.json';
export { default as status } from './status.json';
