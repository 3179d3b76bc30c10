import {format} from 'date-fns/format';
import {createSampleAttachments} from './sample_attachments';
import {
  describeChecklist,
  describeNote,
  describeVoiceNote,
} from './sample_pages';

async function describeCellBiologyPages() {
  return [
    describeNote(
      'The cell membrane',
      'A [phospholipid bilayer] with proteins set in it.',
      [
        '*Channels* let ions through',
        '*Pumps* spend ATP to work against the gradient',
      ],
    ),
    describeNote(
      'Organelles',
      'Nucleus, ribosomes, the Golgi apparatus and lysosomes.',
      'Mitochondria have their own DNA, passed down the [maternal line].',
    ),
    {
      ...describeNote(
        'Cellular respiration',
        'Cells release energy from glucose in *three stages*. Most of the ATP comes from the last one, on the [inner mitochondrial membrane].',
        '<h2>The stages</h2>',
        [
          '*Glycolysis*, in the [cytosol]',
          '*Krebs cycle*, in the [matrix]',
          '*Electron transport*, about <s>34</s> 26 ATP',
        ],
        '<blockquote><p>Oxygen is the <i>final</i> electron acceptor. Without it the chain stops.</p></blockquote>',
        'Compare with <a href="https://en.wikipedia.org/wiki/Fermentation">fermentation</a> before Friday.',
      ),
      attachments: await createSampleAttachments(),
    },
    describeVoiceNote('Lecture 4', 65, 27),
    describeChecklist(
      'Before the exam',
      ['Read chapter 9', 'Redraw the Krebs cycle'],
      [
        'Past paper, section B, under timed conditions',
        'Ask about uncoupling proteins',
        'Book a study room',
      ],
    ),
    describeNote(
      'Photosynthesis',
      'Light reactions and the Calvin cycle.',
      'Carbon is fixed by [rubisco], in the stroma.',
    ),
    describeNote(
      'Mitosis',
      'Prophase, metaphase, anaphase, telophase.',
      'Sister chromatids separate in [anaphase].',
    ),
    describeVoiceNote('Lecture 5', 48),
    describeNote(
      'Meiosis',
      'Two divisions, four cells.',
      'Crossing over happens in [prophase I].',
    ),
    describeChecklist('Lab kit', ['Lab coat'], ['Goggles', 'Marker pen']),
    describeNote(
      'Enzymes',
      'They lower the [activation energy] and leave the equilibrium where it was.',
    ),
    describeNote(
      'Apoptosis',
      'Cytochrome c leaves the mitochondria and activates the [caspases].',
    ),
  ];
}

async function describeMedicineBooks() {
  return [
    {
      name: 'Cell Biology',
      color: '#2F8F6B',
      isStarred: true,
      lastPageIndex: 2,
      pages: await describeCellBiologyPages(),
    },
    {
      name: 'Pharmacology',
      color: '#3572C6',
      isStarred: true,
      pages: [
        describeNote(
          'Half-life',
          'A drug reaches its steady state after about [five half-lives].',
        ),
        describeNote(
          'Metformin',
          'Lowers glucose output: it inhibits mitochondrial [complex I] in the liver.',
        ),
        describeNote(
          'Beta blockers',
          'They slow the heart and lower blood pressure.',
          ['*Atenolol* is cardioselective', '*Propranolol* is not'],
        ),
        describeChecklist(
          'Drug cards to write',
          ['ACE inhibitors'],
          ['Statins', 'Loop diuretics'],
        ),
      ],
    },
    {
      name: 'Anatomy of the Thorax',
      color: '#D1495B',
      pages: [
        describeNote('Ribs', 'Seven true pairs, three false and two floating.'),
        describeNote('Heart valves', [
          'Tricuspid',
          'Pulmonary',
          'Mitral',
          'Aortic',
        ]),
        describeNote(
          'The diaphragm',
          'Supplied by the phrenic nerve, from [C3 to C5].',
        ),
      ],
    },
  ];
}

function describeSpanishBooks() {
  return [
    {
      name: 'Irregular Verbs',
      color: '#E07B1A',
      isStarred: true,
      pages: [
        describeNote('Ser', [
          'yo [soy]',
          'tú [eres]',
          'él, ella [es]',
          'nosotros [somos]',
        ]),
        describeNote(
          'Ir',
          ['yo [voy]', 'tú [vas]', 'él, ella [va]'],
          'Vamos al café después de clase.',
        ),
      ],
    },
    {
      name: 'Listening Practice',
      color: '#7161C9',
      pages: [describeVoiceNote('At the market', 34)],
    },
  ];
}

function describeWorkBooks() {
  return [
    {
      name: 'Ward Handover',
      color: '#B5519C',
      isStarred: true,
      pages: [
        describeNote('The order of a handover', [
          '*Situation*',
          '*Background*',
          '*Assessment*',
          '*Recommendation*',
        ]),
        describeChecklist(
          'End of shift',
          [],
          ['Chase blood results', 'Update the board', 'Return the pager'],
        ),
      ],
    },
    {name: 'Audit Ideas', color: '#66707F'},
  ];
}

function describeReminders() {
  const today = format(new Date(), 'yyyy-MM-dd');
  return [
    {
      label: 'Review',
      startAt: `${today}T18:00`,
      repeat: 'daily',
      bookName: 'Cell Biology',
    },
    {
      label: 'Verb drills',
      startAt: `${today}T07:30`,
      repeat: 'weekly',
      weekdays: [1, 3, 5],
      bookName: 'Irregular Verbs',
    },
    {
      label: 'Drug cards',
      startAt: `${today}T20:00`,
      repeat: 'everyNDays',
      intervalDays: 4,
      bookName: 'Pharmacology',
    },
    {
      label: 'Back up my notes',
      startAt: `${today}T09:00`,
      repeat: 'monthly',
      monthDay: 31,
    },
  ];
}

/** Resolves with a description for `seedLibrary`. */
export async function describeSampleLibrary() {
  return {
    categories: [
      {name: 'Medicine, year 2', books: await describeMedicineBooks()},
      {name: 'Spanish', books: describeSpanishBooks()},
      {name: 'Work', books: describeWorkBooks()},
    ],
    reminders: describeReminders(),
  };
}
