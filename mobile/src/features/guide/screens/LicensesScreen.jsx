import { DocumentScreen } from '../components/DocumentScreen';
import { LIBRARY_CREDITS, TRANSITIVE_CREDITS } from '../libraryCredits';
import LICENSE_TEXTS from '../licenseTexts.json';

const SECTIONS = [
  {
    icon: 'format-font',
    tone: 'pink',
    title: 'Fonts and icons',
    paragraphs: [
      'Fredoka, © 2016 The Fredoka Project Authors, and Nunito, © 2014 The Nunito Project Authors. SIL Open Font License 1.1.',
      'Material Design Icons, by Pictogrammers. Apache License 2.0.',
    ],
  },
  {
    icon: 'music-note',
    tone: 'sky',
    title: 'Voice and instruments',
    paragraphs: [
      'Speech and singing are synthesized, with changes, from the CMU ARCTIC SLT HTS voice: © 2003 Carnegie Mellon University, © 2001–2010 Nagoya Institute of Technology, © 2001–2008 Tokyo Institute of Technology. Voice license and BSD 3-Clause License.',
      'Pronunciations come from the CMU lexicon for Festival: © 1996, 1997 Centre for Speech Technology Research, University of Edinburgh. Lexicon license.',
      'Music is played with the Fluid R3 sound font: © 2000–2002, 2008 Frank Wen, © 2008 Toby Smithe. MIT License.',
    ],
  },
  {
    icon: 'code-braces',
    tone: 'mint',
    title: 'Software under the MIT License',
    paragraphs: [...LIBRARY_CREDITS, ...TRANSITIVE_CREDITS].map(
      ({ name, copyright }) => `${name}, © ${copyright}`,
    ),
  },
  ...LICENSE_TEXTS.map((license) => ({ icon: 'license', tone: 'gold', ...license })),
];

export function LicensesScreen() {
  return <DocumentScreen title="Licenses" sections={SECTIONS} />;
}
