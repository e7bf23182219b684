export const TEMPLATE_HEADINGS = ['Code', 'Name', 'Leave days', 'Leave expiry'];

const PERSON =
  '(employee|emp|ee|staff|staffmember|member|teammember|worker|personnel|person|associate)s?';
const NUMBER = '(number|num|no|nr)';
const IDENTIFIER = `(code|id|id${NUMBER}|ref|reference|${NUMBER})`;
const LEAVE = '(annual|paid)?(leave|holiday|vacation|pto|timeoff)s?';

/** The spellings of each field's heading after `normalizeHeading`, in descending priority. */
const HEADING_PATTERNS = {
  code: [
    `${PERSON}code`,
    'code',
    `${PERSON}${NUMBER}`,
    `${PERSON}${IDENTIFIER}`,
    `(${PERSON})?(payroll${IDENTIFIER}|(payroll)?exportcode)`,
    `(badge|clock|file|works)${IDENTIFIER}`,
    `(user)?id(${NUMBER})?`,
    NUMBER,
  ],
  expiry: [
    `${LEAVE}(days)?(expiry|expires?|expiration|validuntil)(on|date)?`,
    '(expiry|expires?|expiration)(on|date)?|expdate|dateofexpiry',
    'valid(until|to|through)|useby',
  ],
  firstName: [
    `(${PERSON})?(first|given|fore)names?`,
    'legalfirstname|first|fname',
  ],
  fullName: [`(${PERSON})?fullname`, `${PERSON}name`],
  lastName: [`(${PERSON})?(last|family|sur)names?`, 'legallastname|last|lname'],
  leaveDays: [
    `${LEAVE}days?|days(of)?${LEAVE}`,
    `${LEAVE}(days)?(allowance|balance|entitlement|left|remaining)(days)?`,
    `remaining${LEAVE}(days)?`,
    LEAVE,
  ],
  /** Usually the full name, but beside only a first name or only a last name it can be the other part. */
  name: ['names?'],
  otherName: ['(display|legal|payroll)name', PERSON, 'preferredname'],
};

export type RosterField = keyof typeof HEADING_PATTERNS;

const FIELD_PATTERNS = Object.entries(HEADING_PATTERNS).flatMap(
  ([field, patterns]) =>
    patterns.map((pattern, rank) => ({
      field: field as RosterField,
      pattern: new RegExp(`^(${pattern})$`),
      rank,
    })),
);

/** An annotation such as `(required)`. One that names hours stays, so that hours are never read as days. */
const ANNOTATION_PATTERN = /\((?![^()]*\bh(ou)?r?s?\b)[^()]*\)/g;

/** Returns `employeenumber` for `Employee #` and for `EMPLOYEE_NUMBER (required)`. */
function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(ANNOTATION_PATTERN, '')
    .replace(/(\w) ?#/, '$1number')
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the field that `heading` names. A lower `rank` has higher priority. */
export function matchHeading(
  heading: string,
): { field: RosterField; rank: number } | undefined {
  const normalizedHeading = normalizeHeading(heading);
  return FIELD_PATTERNS.find(({ pattern }) => pattern.test(normalizedHeading));
}
