import { schemes, type Colors } from '@domain/look/palettes';

const variables = (colors: Colors): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

// The phone's own fonts cover all five scripts, and cost a weak network nothing.
export const styles = `
:root { color-scheme: light dark; ${variables(schemes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(schemes.dark)} } }

* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  min-height: 100vh; color: var(--ink); overflow-wrap: anywhere;
  font: 1rem/1.6 Inter, system-ui, "Noto Sans", sans-serif;
  background: radial-gradient(circle at calc(100% - 36px) 32px, var(--disc) 80px, transparent 81px), var(--page);
}
main { max-width: 36rem; margin: auto; padding: 18px 24px 40px; }
form, .card, .field, .actions { display: grid; grid-template-columns: 100%; }
form { gap: 18px; }
h1, h2, .brand { font-family: Poppins, system-ui, "Noto Sans", sans-serif; font-weight: 700; line-height: 1.45; }
h1 { font-size: min(1.75rem, 36px); }
h1:lang(ta) { font-size: min(1.4rem, 28px); }
h2 { font-size: min(1.125rem, 28px); }
.brand { display: flex; align-items: center; gap: 10px; color: var(--brand); font-size: 18px; }
.lamp { flex: none; width: 44px; height: 44px; padding: 7px; border-radius: 14px; background: linear-gradient(135deg, var(--heroFrom), var(--heroTo)); }
.soft, .hint { color: var(--inkSoft); }
.hint, .fault { font-size: .875rem; }
.fault { color: var(--bad); }

.card { gap: 18px; padding: 18px; border: 1px solid var(--line); border-radius: 28px; background: var(--card); }
.notice { padding: 14px 18px; border-radius: 20px; color: var(--bad); background: var(--badTint); }
.notice.good { color: var(--good); background: var(--goodTint); font-weight: 600; }
ol { display: grid; gap: 10px; padding-left: 1.4em; }
li::marker { color: var(--brand); font-weight: 700; }

.field { gap: 6px; padding: 0; border: 0; }
.field > label, legend { padding: 0; font-size: .9375rem; font-weight: 600; }
legend { margin-bottom: 6px; }
.field > input, textarea {
  width: 100%; min-height: 52px; padding: 12px 18px; font: inherit; color: inherit; resize: vertical;
  border: 1px solid var(--fieldLine); border-radius: 20px; background: var(--inset);
}
.field > [aria-invalid] { border-color: var(--bad); }
#code { font-size: min(1.5rem, 34px); font-weight: 600; letter-spacing: .25em; text-align: center; }
:focus-visible, :focus-visible + .chip { outline: 2px solid var(--brand); outline-offset: 1px; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; }
.chips label { position: relative; }
.chips input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
button, .chip {
  display: grid; place-items: center; min-height: 48px; padding: 6px 16px; cursor: pointer;
  font: inherit; font-weight: 600; color: var(--brand); border: 0; border-radius: 28px; background: none;
}
.chip { font-size: .875rem; color: var(--ink); border: 1px solid var(--line); background: var(--inset); }
nav .chip { flex: 1 1 max(28%, 5.5em); padding-inline: 6px; background: var(--card); }
:checked + .chip, nav [aria-current] { color: var(--page); border-color: var(--brand); background: var(--brand); }
.actions { gap: 6px; }
.main { min-height: 54px; color: var(--onAction); background: var(--action); }
.main:active { background: var(--actionPressed); }
button:active { transform: scale(.98); }
.unseen { position: absolute; top: 0; opacity: 0; pointer-events: none; }
`;
