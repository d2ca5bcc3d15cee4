import { ISSUED_CREDENTIAL_DAYS, shiftDay, signInNameOf } from '@muster/contract';
import { qrShape } from '@/components/security/qrShape';
import { serverAddress } from '@/services/http/serverAddress';
import { toast } from '@/services/toast';
import { dayOf, formatDate } from '@/utils/dates';
import { countOf } from '@/utils/text';
import { printPage } from './printPage';

export interface Slip {
  name: string;
  email: string | null;
  username: string | null;
  siteName: string | null;
  password: string;
}

const STYLE = `body{font:14px/1.5 sans-serif;color:#000}h1{font-size:18px;margin:0}p{margin:6px 0}
  section{display:flex;gap:20px;align-items:center;padding:16px;border:1px dashed;margin-bottom:16px;break-inside:avoid}
  svg{flex:none;width:160px;height:160px}code{font-size:18px;font-weight:bold}div{overflow-wrap:anywhere}
  article+article{break-before:page}`;

export const asText = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

async function drawSlip({ name, password, siteName, ...person }: Slip): Promise<string> {
  // The password is not in the code, so it reaches no camera roll or browser history.
  const link = `${serverAddress()}/app/sign-in#${new URLSearchParams({ email: signInNameOf(person) })}`;
  const { viewBox, path } = await qrShape(link);
  const names = Object.entries({ Username: person.username, 'E-mail': person.email, Site: siteName });
  return `<section><svg viewBox="${viewBox}"><path d="${path}"/></svg><div>
    <h1>Muster sign-in for ${asText(name)}</h1>
    <p>Scan the code, or go to <b>${asText(serverAddress()!)}</b></p>
    <p>${names.map(([label, value]) => (value ? `${label}: <b>${asText(value)}</b><br>` : '')).join('')}
    Temporary password: <code>${password}</code></p>
    <p>Use it before ${formatDate(shiftDay(dayOf(Date.now()), ISSUED_CREDENTIAL_DAYS))}. You then choose your own.</p>
    ${siteName ? '<p>On a shared site device, choose <b>First time? Use your slip</b> and set a PIN instead.</p>' : ''}
  </div></section>`;
}

/** Each site starts a new page, so that the pile can be split and sent out. */
async function drawBySite(slips: Slip[]): Promise<string> {
  const sites = new Map<string, Slip[]>();
  for (const slip of [...slips].sort((a, b) => a.name.localeCompare(b.name))) {
    const site = slip.siteName ?? '';
    sites.set(site, [...(sites.get(site) ?? []), slip]);
  }
  let pages = '';
  for (const [site, own] of [...sites].sort(([a], [b]) => a.localeCompare(b))) {
    const heading = sites.size > 1 ? `<h2>${asText(site || 'No site')}: ${countOf(own.length, 'slip')}</h2>` : '';
    pages += `<article>${heading}${(await Promise.all(own.map(drawSlip))).join('')}</article>`;
  }
  return pages;
}

export const printSlips = (slips: Slip[]) =>
  drawBySite(slips)
    .then((pages) =>
      printPage(`<!doctype html><meta charset="utf-8"><title>Sign-in slips</title><style>${STYLE}</style>${pages}`),
    )
    .catch(() => toast.problem('The slips were not printed.'));
