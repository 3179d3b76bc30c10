const GREEN = '0.18 0.56 0.42';
const ORANGE = '0.88 0.48 0.10';
const BLACK = '0.07 0.09 0.15';
const WHITE = '1 1 1';

const STAGES = [
  {
    title: 'Glycolysis',
    atpCount: 2,
    lines: [
      'Takes place in the cytosol, with or without oxygen.',
      'One glucose is split into two pyruvate.',
      'Phosphofructokinase limits the rate.',
    ],
  },
  {
    title: 'Pyruvate oxidation',
    atpCount: 0,
    lines: [
      'Pyruvate enters the mitochondrial matrix.',
      'It loses carbon dioxide and becomes acetyl-CoA.',
    ],
  },
  {
    title: 'Krebs cycle',
    atpCount: 2,
    lines: [
      'Acetyl-CoA joins oxaloacetate to form citrate.',
      'Each turn gives three NADH and one FADH2.',
    ],
  },
  {
    title: 'Electron transport',
    atpCount: 26,
    lines: [
      'Complexes I, III and IV pump protons.',
      'ATP synthase uses the gradient.',
      'Oxygen is the final electron acceptor.',
    ],
  },
];

// These return PDF drawing operators. The origin is the page's bottom left corner.

function drawText(text, {x, y, size, font = 'Regular', color = BLACK}) {
  return `BT ${color} rg /${font} ${size} Tf ${x} ${y} Td (${text}) Tj ET`;
}

function drawRectangle({x, y, width, height, color}) {
  return `${color} rg ${x} ${y} ${width} ${height} re f`;
}

function drawChart(currentStage) {
  return STAGES.flatMap((stage, index) => {
    const y = 340 - index * 56;
    const width = 3 + stage.atpCount * 11;
    const color = stage === currentStage ? ORANGE : GREEN;
    return [
      drawText(stage.title, {x: 48, y, size: 17}),
      drawRectangle({x: 210, y: y - 10, width, height: 32, color}),
      drawText(stage.atpCount, {x: 220 + width, y, size: 17, font: 'Bold'}),
    ];
  });
}

function drawPage(stage) {
  const header = {x: 48, color: WHITE};
  return [
    drawRectangle({x: 0, y: 682, width: 595, height: 160, color: GREEN}),
    drawText('Cell Biology, lecture 4', {...header, y: 780, size: 18}),
    drawText(stage.title, {...header, y: 722, size: 44, font: 'Bold'}),
    ...stage.lines.map((line, index) =>
      drawText(line, {x: 48, y: 615 - index * 42, size: 21}),
    ),
    drawText('ATP from one glucose', {x: 48, y: 400, size: 24, font: 'Bold'}),
    ...drawChart(stage),
  ].join('\n');
}

/** `objects[0]` is the catalog, and has the object number 1. */
function serializePdf(objects) {
  let body = '%PDF-1.4\n';
  let offsetTable = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return `${body}xref\n0 ${size}\n${offsetTable}${trailer}\n%%EOF\n`;
}

/** Returns a four-page lecture handout as an ASCII PDF file. */
export function createSamplePdf() {
  const getPageObjectNumber = index => 5 + index * 2;
  const pageRefs = STAGES.map(
    (_, index) => `${getPageObjectNumber(index)} 0 R`,
  );
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageRefs.join(' ')}] /Count ${STAGES.length}
      /MediaBox [0 0 595 842] /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...STAGES.map(drawPage).flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ]);
}
