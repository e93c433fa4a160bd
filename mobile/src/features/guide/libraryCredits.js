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
