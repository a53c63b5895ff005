/** Text as search sees it: lower case, without accents or apostrophes, split at other punctuation. */
export function toWords(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}
