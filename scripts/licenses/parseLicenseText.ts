const COPYRIGHT_LINE = /^(Copyright\s+(\(c\)|©|\d{4}|<year>)|©)/i;
const TITLE_LINE = /^#*\s*\(?(The )?(MIT|ISC) Licen[cs]e( \(MIT\))?\)?:?$/i;
const RULE_LINE = /^[-=]{3,}$/;

/**
 * Separates the copyright lines of `licenseText` from its terms, so that packages can share the
 * terms, and joins hard-wrapped lines, so that the terms wrap to a phone's width.
 */
export function parseLicenseText(licenseText: string): { copyright: string; terms: string } {
  const lines = licenseText.split('\n').map((line) => line.trim());
  const terms = lines
    .map((line) =>
      [COPYRIGHT_LINE, TITLE_LINE, RULE_LINE].some((pattern) => pattern.test(line)) ? '' : line,
    )
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
  return { copyright: lines.filter((line) => COPYRIGHT_LINE.test(line)).join('\n'), terms };
}
