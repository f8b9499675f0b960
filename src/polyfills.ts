// Hermes lacks crypto.getRandomValues, TextDecoder and Intl.PluralRules. Entry points import this first.
import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';
