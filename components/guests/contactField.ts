/** Props of a text field for `contactSchema`. */
export const CONTACT_FIELD_PROPS = {
  kind: 'username',
  inputMode: 'email',
  icon: 'at',
  hint: 'They’re invited in the app. An e-mail address must be verified on their account. We don’t keep it.',
} as const;
