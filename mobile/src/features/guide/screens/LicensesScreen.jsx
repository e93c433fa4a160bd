import { DocumentScreen } from '../components/DocumentScreen';
import { LIBRARY_CREDITS } from '../libraryCredits';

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
      'Speech and singing are synthesized, with changes, from the CMU ARCTIC SLT HTS voice: © 2003 Carnegie Mellon University, © 2001–2010 Nagoya Institute of Technology, © 2001–2008 Tokyo Institute of Technology. Festvox and BSD 3-Clause licenses.',
      'Music is played with the Fluid R3 sound font: © 2000–2002, 2008 Frank Wen, © 2008 Toby Smithe. MIT License.',
    ],
  },
  {
    icon: 'code-braces',
    tone: 'mint',
    title: 'Software under the MIT License',
    paragraphs: LIBRARY_CREDITS.map(({ name, copyright }) => `${name}, © ${copyright}`),
  },
  {
    icon: 'license',
    tone: 'gold',
    title: 'MIT License',
    paragraphs: [
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the “Software”), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED “AS IS”, WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ],
  },
];

export function LicensesScreen() {
  return <DocumentScreen title="Licenses" sections={SECTIONS} />;
}
