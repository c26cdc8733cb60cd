export const welcome = {
  headline: 'Learn a skill.\nEarn from it.',
  statement: 'Courses, live experts and flexible jobs, in a community made for women.',
  google: 'Continue with Google',
  googleFailed: 'Google sign-in did not finish.',
  googleMissing: 'Google sign-in is not set up in this build.',
  demo: 'This is a demo',
  demoHint: 'Sample content and no real payments. Choose who to be.',
  visitor: 'Start as a new visitor',
  people: { member: 'Member', expert: 'Expert', admin: 'Admin' },
} as const
