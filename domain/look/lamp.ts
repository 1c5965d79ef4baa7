/** The lit lamp, on a 100 × 100 square. The screens, the icon and the PDFs all draw these. */
export const lampShapes = [
  {
    fill: '#F08A1C',
    d: 'M50 6C53 20 66 27 66 41C66 51 59 57 50 57C41 57 34 51 34 41C34 29 47 22 50 6Z',
  },
  {
    fill: '#FFE29A',
    d: 'M50 28C52 35 58 39 58 46C58 51 54.5 54 50 54C45.5 54 42 51 42 46C42 40 48 36 50 28Z',
  },
  { fill: '#D98A1F', d: 'M41 84H59L66 92Q67 94 64 94H36Q33 94 34 92Z' },
  { fill: '#F5B13A', d: 'M8 56Q26 63 50 63Q74 63 92 56C89 76 72 87 50 87C28 87 11 76 8 56Z' },
  {
    fill: '#8F3410',
    d: 'M50 69L54.5 74.5L50 80L45.5 74.5ZM33 68L36.5 72L33 76L29.5 72ZM67 68L70.5 72L67 76L63.5 72Z',
  },
] as const;
