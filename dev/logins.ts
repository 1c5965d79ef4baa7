/** The seeded accounts. Each signs in as anyone does, with the code that the fake SMS shows. */
export const logins = {
  newcomer: { uid: 'login-newcomer', mobile: '+919000000001', about: 'A new devotee' },
  devotee: {
    uid: 'login-devotee',
    mobile: '+919000000002',
    about: 'A devotee with years of donations and pledges',
  },
  owner: { uid: 'login-owner', mobile: '+919000000003', about: "A trust's owner" },
  editor: { uid: 'login-editor', mobile: '+919000000004', about: "That trust's editor" },
} as const;

export type LoginName = keyof typeof logins;
