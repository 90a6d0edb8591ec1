import { hostname } from 'node:os';
import type { Context } from '../context';
import { supportDetails } from '../repositories/settings';

type Mail = { to: string; subject: string; text: string };

/** The part of a Nodemailer transporter that the shop uses. */
export type MailTransport = {
  sendMail(mail: Mail & { from: { name: string; address: string } }): Promise<unknown>;
};

/** Sends plain text in the shop's name. */
export async function sendMail({ config, db, mail }: Context, message: Mail): Promise<void> {
  const address = config.mailFrom ?? (await supportDetails.read(db))?.email ?? `no-reply@${hostname()}`;
  await mail.sendMail({ ...message, from: { name: config.shopName, address } });
}
