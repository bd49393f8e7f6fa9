import {
  ALARM_CAUSES,
  eventFactsSchema,
  type Preferences,
} from '@fobless/protocol';
import * as z from 'zod';
import {defineJob} from '../jobs/job';
import {shortDistanceText, timeText} from './format';
import {mailOwner} from './mailOwner';
import type {Texts} from './texts/en';

const alertSchema = eventFactsSchema.extend({
  vehicleId: z.uuid(),
  type: z.enum(['tow', 'alarm', 'sos']),
});

function whatHappened(
  {type, value}: z.infer<typeof alertSchema>,
  car: string,
  texts: Texts['alert'],
  owner: Preferences,
): string {
  switch (type) {
    case 'tow':
      return value === null
        ? texts.tilted(car)
        : texts.moved(car, shortDistanceText(value, owner));
    case 'alarm':
      return texts[ALARM_CAUSES[value ?? -1] ?? 'alarm'](car);
    case 'sos':
      return texts.sos(car);
  }
}

export const alertMailJob = defineJob({
  name: 'alert-mail',
  payload: alertSchema,
  async run(event, context) {
    const vehicle = await context.db
      .selectFrom('vehicles')
      .select(['ownerId', 'nickname'])
      .where('id', '=', event.vehicleId)
      .executeTakeFirst();
    if (!vehicle) {
      return;
    }
    const {type, at, lat, lon} = event;
    await mailOwner(context, vehicle.ownerId, ({alert, time}, owner) => ({
      subject: alert.subject[type](vehicle.nickname),
      blocks: [
        whatHappened(event, vehicle.nickname, alert, owner),
        time(timeText(at, owner)),
        lat === null || lon === null
          ? alert.noPosition
          : alert.position(`${lat.toFixed(5)}, ${lon.toFixed(5)}`),
        alert.advice,
      ],
    }));
  },
});
