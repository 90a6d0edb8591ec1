import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { join } from 'node:path';
import type { Context } from '../context';
import { writeWhole } from '../files';
import { supportDetails } from '../repositories/support';

type Mail = { to: string; subject: string; text: string };

/** Sends plain text through the shop's SMTP server. A demo without one gets a file in its outbox. */
export async function sendMail({ config, db }: Context, mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const address = config.mailFrom ?? (await supportDetails.read(db))?.email ?? `no-reply@${hostname()}`;
  const message = { ...mail, from: { name: config.shopName, address } };
  if (config.smtpUrl) {
    await createTransport(config.smtpUrl).sendMail(message);
    return;
  }
  const written = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  await writeWhole(join(config.outboxDir, `${Date.now()}-${randomUUID()}.eml`), written.message as Buffer);
}
