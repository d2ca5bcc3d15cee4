import type { Badge } from '@muster/contract';
import { qrShape } from '@/components/security/qrShape';
import { toast } from '@/services/toast';
import { printPage } from './printPage';
import { asText } from './slips';

/** The size of a bank card, which badge holders fit. */
const STYLE = `body{font:12px/1.4 sans-serif;color:#000}h1{font-size:15px;margin:0 0 4px}p{margin:0}
  section{display:inline-flex;vertical-align:top;box-sizing:border-box;width:85.6mm;height:54mm;margin:2mm;padding:2mm;
  align-items:center;border:1px dashed;border-radius:3mm;break-inside:avoid}
  svg{flex:none;width:42mm;height:42mm}div{overflow-wrap:anywhere}`;

async function drawBadge({ name, siteName, badge }: Badge): Promise<string> {
  const { viewBox, path } = await qrShape(badge);
  return `<section><svg viewBox="${viewBox}"><path d="${path}"/></svg>
    <div><h1>${asText(name)}</h1><p>${asText(siteName ?? '')}</p><p>Muster badge</p></div></section>`;
}

const bySiteAndName = (a: Badge, b: Badge) =>
  (a.siteName ?? '').localeCompare(b.siteName ?? '') || a.name.localeCompare(b.name);

export const printBadges = (badges: Badge[]) =>
  Promise.all([...badges].sort(bySiteAndName).map(drawBadge))
    .then((cards) =>
      printPage(`<!doctype html><meta charset="utf-8"><title>Badges</title><style>${STYLE}</style>${cards.join('')}`),
    )
    .catch(() => toast.problem('The badges were not printed.'));
