import * as z from 'zod';
import {defineJob} from '../jobs/job';
import {mailOwner} from './mailOwner';

export const unitFreedMailJob = defineJob({
  name: 'unit-freed-mail',
  payload: z.object({
    accountId: z.uuid(),
    nickname: z.string(),
    serial: z.string(),
  }),
  run: ({accountId, nickname, serial}, context) =>
    mailOwner(context, accountId, ({unitFreed}) => ({
      subject: unitFreed.subject(nickname),
      blocks: [unitFreed.body(nickname, serial), unitFreed.advice],
    })),
});
