import {timeSchema} from '@fobless/protocol';
import * as z from 'zod';
import {defineJob} from '../jobs/job';
import {timeText} from './format';
import {mailOwner} from './mailOwner';

export const newKeyMailJob = defineJob({
  name: 'new-key-mail',
  payload: z.object({
    accountId: z.uuid(),
    /** Null until the owner has named the car. */
    nickname: z.string().nullable(),
    serial: z.string(),
    phoneName: z.string(),
    at: timeSchema,
  }),
  run: ({accountId, nickname, serial, phoneName, at}, context) =>
    mailOwner(context, accountId, ({newKey, time}, owner) => ({
      subject: nickname ? newKey.subject(nickname) : newKey.firstSubject,
      blocks: [
        newKey.body(phoneName, serial),
        time(timeText(at, owner)),
        newKey.advice,
      ],
    })),
});
