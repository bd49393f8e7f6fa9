export const en = {
  signIn: {
    subject: 'Sign in to Fobless',
    enterCode: 'Enter this code in the Fobless app:',
    openLink: 'Or open this link on your phone:',
    button: 'Sign in',
    note: (minutes: number) =>
      `The code and the link work once, for ${minutes} minutes. Never share them. If you did not ask to sign in, ignore this e-mail.`,
  },
  signInPage: {
    title: 'Sign in to Fobless',
    button: 'Open Fobless',
    hint: 'This link works on the phone that has the Fobless app. If you are on another device, type the code from the e-mail into the app.',
    incomplete:
      'This link is incomplete. Type the code from the e-mail into the app.',
  },
  newKey: {
    subject: (car: string) => `A new phone is a key to ${car}`,
    firstSubject: 'A new phone is a key to your car',
    body: (phone: string, serial: string) =>
      `The phone “${phone}” was paired with the unit ${serial}. It can now unlock and start the car.`,
    advice:
      'If this was not you, open Fobless, remove the phone under Settings, and change your password.',
  },
  unitFreed: {
    subject: (car: string) => `${car} was removed from your account`,
    body: (car: string, serial: string) =>
      `The unit ${serial} in ${car} was freed so that it can be paired anew. Your keys to the car are revoked and its history is deleted.`,
    advice: 'If the car is still yours, pair it again in the app right away.',
  },
  alert: {
    subject: {
      tow: (car: string) => `Tow alert: ${car}`,
      alarm: (car: string) => `Alarm: ${car}`,
      sos: (car: string) => `SOS: ${car}`,
    },
    moved: (car: string, distance: string) =>
      `${car} moved ${distance} while armed, with the ignition off.`,
    tilted: (car: string) => `${car} was tilted while armed.`,
    door: (car: string) => `A door of ${car} was opened while it was armed.`,
    trunk: (car: string) =>
      `The trunk of ${car} was opened while it was armed.`,
    ignition: (car: string) =>
      `The ignition of ${car} was switched on while it was armed.`,
    alarm: (car: string) => `The alarm of ${car} went off.`,
    sos: (car: string) => `SOS was pressed in the app for ${car}.`,
    position: (coordinates: string) => `Position: ${coordinates}`,
    noPosition: 'The position is not known.',
    advice: 'Open Fobless to see the car on the map.',
  },
  time: (time: string) => `Time: ${time}`,
};

export type Texts = typeof en;
