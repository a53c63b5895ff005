import uFuzzy from '@leeoniya/ufuzzy';
import { distance } from 'fastest-levenshtein';

const CORRECTABLE = /^[a-z]{4,30}$/;
const LENGTH_FOR_TWO_SLIPS = 8;

const ONE_SLIP = { intraSlice: [1, Infinity], intraIns: 1, intraSub: 1, intraTrn: 1, intraDel: 1 };
let matcher;

/**
 * The candidates that `typed` may be a slip for: the start of a word with one letter added, lost,
 * changed or swapped, or a whole long word with two.
 */
export function likelySpellings(typed, candidates) {
  if (!CORRECTABLE.test(typed)) return [];
  matcher ??= new uFuzzy({ intraMode: 1, interLft: 2, intraRules: () => ONE_SLIP });
  const oneSlip = (matcher.filter(candidates, typed) ?? []).map((index) => candidates[index]);
  if (oneSlip.length > 0 || typed.length < LENGTH_FOR_TWO_SLIPS) return oneSlip;
  return candidates.filter(
    (word) => Math.abs(word.length - typed.length) <= 2 && distance(word, typed) <= 2,
  );
}
