// What Hermes lacks: random values for ids, plural rules for the catalogues, and `toSorted`.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import 'array.prototype.tosorted/auto';
