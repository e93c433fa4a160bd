/** A credit covers every npm package whose name matches `packages`. */
export const LIBRARY_CREDITS = [
  {
    name: 'React and React Native',
    packages: /^react(-native)?$/,
    copyright: 'Meta Platforms, Inc. and affiliates',
  },
  { name: 'Expo', packages: /^@?expo/, copyright: '2015-present 650 Industries, Inc.' },
  {
    name: 'Async Storage and NetInfo',
    packages: /\/(async-storage|netinfo)$/,
    copyright: '2015-present Facebook, Inc.',
  },
  {
    name: 'DateTimePicker and Slider',
    packages: /\/(datetimepicker|slider)$/,
    copyright: '2019 React Native Community',
  },
  {
    name: 'React Navigation',
    packages: /^@react-navigation\//,
    copyright: '2017 React Navigation Contributors',
  },
  {
    name: 'Gesture Handler and Screens',
    packages: /^react-native-(gesture-handler|screens)$/,
    copyright: '2016, 2018 Software Mansion',
  },
  { name: 'React Native Paper', packages: /^react-native-paper$/, copyright: '2017 Callstack' },
  { name: 'Safe Area Context', packages: /-safe-area-context$/, copyright: '2019 Th3rd Wave' },
  { name: 'React Native SVG', packages: /^react-native-svg$/, copyright: '2015–2016 Horcrux' },
  { name: 'Redux Toolkit', packages: /^@reduxjs\//, copyright: '2018 Mark Erikson' },
  {
    name: 'Redux, React Redux and Redux Thunk',
    packages: /^(react-)?redux/,
    copyright: '2015-present Dan Abramov',
  },
  { name: 'Immer', packages: /^immer$/, copyright: '2017 Michel Weststrate' },
  { name: 'date-fns', packages: /^date-fns$/, copyright: '2021 Sasha Koss and Lesha Koss' },
  { name: 'Zod', packages: /^zod$/, copyright: '2025 Colin McDonnell' },
];

/** Packages that the direct dependencies bring into the JavaScript bundle. */
export const TRANSITIVE_CREDITS = [
  { name: 'Babel runtime', copyright: '2014-present Sebastian McKenzie and other contributors' },
  {
    name: 'invariant, regenerator-runtime and flow-enums-runtime',
    copyright: '2013-present Facebook, Inc.',
  },
  { name: 'stacktrace-parser', copyright: '2014–2019 Georg Tavonius' },
  { name: 'nullthrows', copyright: '2016 Andres Suarez' },
  { name: 'promise', copyright: '2014 Forbes Lindesay' },
  { name: 'base64-js', copyright: '2014 Jameson Little' },
  { name: 'whatwg-fetch', copyright: '2014–2023 GitHub, Inc.' },
  { name: 'whatwg-url-minimum', copyright: 'Phil Pluckthun and others' },
  { name: 'abort-controller and event-target-shim', copyright: '2015, 2017 Toru Nagashima' },
  { name: 'memoize-one', copyright: '2019 Alexander Reardon' },
  { name: 'deepmerge', copyright: '2012 James Halliday, Josh Duff and other contributors' },
  { name: 'color, color-string and color-convert', copyright: '2011–2016 Heather Arthur' },
  { name: 'color-name', copyright: '2015 Dmitry Ivanov' },
  { name: 'simple-swizzle', copyright: '2015 Josh Junon' },
  { name: 'is-arrayish', copyright: '2015 JD Ballard' },
  { name: 'warn-once and use-latest-callback', copyright: '2022, 2023 Satyajit Sahoo' },
  { name: 'Reselect', copyright: '2015–2018 Reselect Contributors' },
  { name: 'Nano ID', copyright: '2017 Andrey Sitnik' },
  { name: 'escape-string-regexp', copyright: 'Sindre Sorhus' },
  { name: 'fast-deep-equal', copyright: '2017 Evgeny Poberezkin' },
];
