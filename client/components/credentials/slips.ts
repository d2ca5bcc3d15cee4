import { ISSUED_CREDENTIAL_DAYS, signInNameOf } from '@muster/contract';
import { qrShape } from '@/components/security/qrShape';
import { serverAddress } from '@/services/http/serverAddress';
import { toast } from '@/services/toast';
import { addDays, dayOf, formatDate } from '@/utils/dates';
import { printPage } from './printPage';

export interface Slip {
  name: string;
  email: string | null;
  username: string | null;
  password: string;
}

const STYLE = `body{font:14px/1.5 sans-serif;color:#000}h1{font-size:18px;margin:0}p{margin:6px 0}
  section{display:flex;gap:20px;align-items:center;padding:16px;border:1px dashed;margin-bottom:16px;break-inside:avoid}
  svg{flex:none;width:160px;height:160px}code{font-size:18px;font-weight:bold}div{overflow-wrap:anywhere}`;

const asText = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function drawSlip({ name, password, ...person }: Slip): string {
  const signInName = signInNameOf(person);
  // The password is not in the code, so it reaches no camera roll or browser history.
  const { viewBox, path } = qrShape(`${serverAddress()}/app/sign-in#${new URLSearchParams({ email: signInName })}`);
  return `<section><svg viewBox="${viewBox}"><path d="${path}"/></svg><div>
    <h1>Muster sign-in for ${asText(name)}</h1>
    <p>Scan the code, or go to <b>${asText(serverAddress()!)}</b></p>
    <p>${person.email ? 'E-mail' : 'Username'}: <b>${asText(signInName)}</b><br>Temporary password: <code>${password}</code></p>
    <p>Use it before ${formatDate(addDays(dayOf(Date.now()), ISSUED_CREDENTIAL_DAYS))}. You then choose your own.</p>
  </div></section>`;
}

export const printSlips = (slips: Slip[]) =>
  printPage(
    `<!doctype html><meta charset="utf-8"><title>Sign-in slips</title><style>${STYLE}</style>${slips.map(drawSlip).join('')}`,
  ).catch(() => toast.problem('The slips were not printed.'));
