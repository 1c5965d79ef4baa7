/** Captures, so that a split keeps it. The Tibetan block has it plain and with its four dots. */
export const sathiyaSign = /([卐卍\u0fd5-\u0fd8])\ufe0f?/;

const TURNING_LEFT = '卍\u0fd6\u0fd8';
const DOTTED = '\u0fd7\u0fd8';
const ARMS = 'M1 -1 H0 V1 H-1 M-1 -1 V0 H1 V1';

/** Jains write it beside a name or an occasion, and none of our fonts has it. */
export const sathiya = (pdf: PDFKit.PDFDocument, sign: string, size: number, color: string) => ({
  width: size,
  draw(x: number, baseline: number) {
    const arm = size * 0.34;
    pdf.save().translate(x + size / 2, baseline - arm);
    pdf.scale(TURNING_LEFT.includes(sign) ? -arm : arm, arm);
    pdf.path(ARMS).lineWidth(0.22).lineCap('square').stroke(color);
    for (const across of DOTTED.includes(sign) ? [-0.5, 0.5] : []) {
      pdf.circle(across, -0.5, 0.17).circle(across, 0.5, 0.17).fill(color);
    }
    pdf.restore();
  },
});
