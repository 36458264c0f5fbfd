// A program of its own. The built server keeps real time, so this copies a wearer's records to a server whose clock
// it steps. It reads a list of `{today, userId, records}` and prints, for each, the next change day's mail and date.
import { readFileSync } from 'node:fs';

import { stageId } from '@/lib/domain/records/plan';
import { addDays, eachDate } from '@/lib/domain/time/dates';

import { startMailing } from '../../backend/support/mailbox';
import { startServer } from '../../backend/support/server';

const MORNINGS = 12;

async function firstChangeMail({ today, userId, records }) {
  const cleanUps = [];
  const { save, mailsAt, smtp, wearer, server } = await startMailing(
    { after: (step) => cleanUps.push(step) },
    { start: (_, options) => startServer(options) },
    { from: Date.parse(`${today}T23:30Z`) },
  );
  try {
    for (const { entity, id, data } of records) {
      const planId = data.planId === userId ? wearer.id : data.planId;
      if (entity === 'Stage') await save(entity, { ...data, planId }, stageId(planId, data.number));
      else await save(entity, data, id === userId ? wearer.id : id);
    }
    for (const date of eachDate(addDays(today, 1), addDays(today, MORNINGS))) {
      await mailsAt(`${date}T08:00Z`);
      const due = smtp.subjects().find((subject) => subject.endsWith('today'));
      if (due) return [due, date];
    }
    return null;
  } finally {
    await server.close();
    for (const step of cleanUps) await step();
  }
}

async function main() {
  const mails = [];
  for (const moment of JSON.parse(readFileSync(0, 'utf8'))) mails.push(await firstChangeMail(moment));
  console.log(JSON.stringify(mails));
}

void main();
