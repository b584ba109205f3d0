/** Props of a text field for `contactSchema`. */
export const CONTACT_FIELD_PROPS = {
  kind: 'username',
  inputMode: 'email',
  icon: 'at',
  hint: 'They get an invite in the app. An e-mail works if it’s verified on their account, and we don’t keep it.',
} as const;
