import type {Texts} from './en';

export const es: Texts = {
  signIn: {
    subject: 'Inicia sesión en Fobless',
    enterCode: 'Escribe este código en la app Fobless:',
    openLink: 'O abre este enlace en tu teléfono:',
    button: 'Iniciar sesión',
    note: minutes =>
      `El código y el enlace sirven una sola vez, durante ${minutes} minutos. No los compartas. Si no pediste iniciar sesión, ignora este correo.`,
  },
  signInPage: {
    title: 'Inicia sesión en Fobless',
    button: 'Abrir Fobless',
    hint: 'Este enlace funciona en el teléfono que tiene la app Fobless. Si estás en otro dispositivo, escribe en la app el código del correo.',
    incomplete:
      'Este enlace está incompleto. Escribe en la app el código del correo.',
  },
  newKey: {
    subject: car => `Un nuevo teléfono es llave de ${car}`,
    firstSubject: 'Un nuevo teléfono es llave de tu coche',
    body: (phone, serial) =>
      `El teléfono «${phone}» se vinculó con la unidad ${serial}. Ya puede abrir y arrancar el coche.`,
    advice:
      'Si no fuiste tú, abre Fobless, quita el teléfono en Ajustes y cambia tu contraseña.',
  },
  unitFreed: {
    subject: car => `${car} se quitó de tu cuenta`,
    body: (car, serial) =>
      `La unidad ${serial} de ${car} se liberó para que pueda vincularse de nuevo. Se revocaron tus llaves del coche y se borró su historial.`,
    advice:
      'Si el coche sigue siendo tuyo, vuelve a vincularlo en la app cuanto antes.',
  },
  alert: {
    subject: {
      tow: car => `Alerta de remolque: ${car}`,
      alarm: car => `Alarma: ${car}`,
      sos: car => `SOS: ${car}`,
    },
    moved: (car, distance) =>
      `${car} se movió ${distance} con la alarma activada y el contacto quitado.`,
    tilted: car => `${car} se inclinó con la alarma activada.`,
    door: car => `Se abrió una puerta de ${car} con la alarma activada.`,
    trunk: car => `Se abrió el maletero de ${car} con la alarma activada.`,
    ignition: car => `Se puso el contacto de ${car} con la alarma activada.`,
    alarm: car => `Saltó la alarma de ${car}.`,
    sos: car => `Se pulsó SOS en la app para ${car}.`,
    position: coordinates => `Posición: ${coordinates}`,
    noPosition: 'No se conoce la posición.',
    advice: 'Abre Fobless para ver el coche en el mapa.',
  },
  time: time => `Hora: ${time}`,
};
