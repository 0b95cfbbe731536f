import { markup } from './markup';

const FONT = "font-family:system-ui,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const CARD =
  'margin:0 0 12px;padding:20px;border-radius:20px;background:#FFFFFF;border:1px solid #DCE6E3';
const FLAG =
  'display:inline-block;margin-top:10px;padding:3px 9px;border-radius:8px;font-size:13px;font-weight:700';

/** Inline, because many mail programs drop style sheets. */
export const STYLES = {
  page: `margin:0;background:#F6FAF9;color:#10201D;${FONT};font-size:16px;line-height:1.45`,
  column: 'max-width:520px;margin:0 auto;padding:28px 20px;overflow-wrap:anywhere',
  brand: 'margin:0 0 22px;color:#0F766E;font-size:20px;font-weight:800',
  heading: 'margin:0 0 16px;font-size:24px;line-height:1.25;font-weight:800',
  paragraph: 'margin:0 0 16px',
  quote: 'margin:12px 0 16px;padding:12px 16px;border-radius:16px;background:#CCFBF1;color:#115E59',
  code: `${CARD};margin-bottom:16px;text-align:center;font-size:34px;font-weight:800;letter-spacing:6px`,
  card: CARD,
  eyebrow: 'margin:0 0 4px;color:#566763;font-size:13px;font-weight:700',
  title: 'margin:0;font-size:20px;line-height:1.3;font-weight:800',
  titleLink: 'color:#0F766E;text-decoration:none',
  details: 'margin:8px 0 0',
  fact: 'margin:6px 0 0;color:#566763;font-size:14px',
  late: `${FLAG};background:#FEE2E2;color:#991B1B`,
  quiet: `${FLAG};background:#FEF3C7;color:#92400E`,
  buttonRow: 'margin:16px 0 0',
  button:
    'display:inline-block;padding:13px 24px;border-radius:16px;background:#0F766E;color:#FFFFFF;font-weight:700;text-decoration:none',
  footer: 'margin:28px 0 0;color:#566763;font-size:13px',
  footerLink: 'color:#566763',
};

export const DARK_STYLES = markup`<style>@media (prefers-color-scheme:dark){
.page{background:#0A1210!important;color:#F4FAF8!important}
.card{background:#14211E!important;border-color:#26352F!important}
.muted{color:#9DB0AB!important}
.brand{color:#2DD4BF!important}
.quote{background:#134E4A!important;color:#CCFBF1!important}
.button{background:#2DD4BF!important;color:#06201C!important}
.late{background:#7F1D1D!important;color:#FECACA!important}
.quiet{background:#78350F!important;color:#FDE68A!important}
}</style>`;
