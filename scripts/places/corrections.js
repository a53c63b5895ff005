/** Our own, model-written corrections to the GeoNames list. Places that it lacks are in additions.csv. */

/** Other names, by the name in the list. */
export const ALIASES = {
  'Cape Town': ['Kaapstad', 'iKapa', 'CPT'],
  Johannesburg: ['Joburg', 'Jozi', 'eGoli', 'JHB'],
  Durban: ['eThekwini', 'Durbs'],
  Pretoria: ['Tshwane', 'ePitoli'],
  Bloemfontein: ['Mangaung', 'Bloem'],
  Gqeberha: ['Port Elizabeth', 'PE', 'iBhayi'],
  Makhanda: ['Grahamstown'],
  Mbombela: ['Nelspruit'],
  Polokwane: ['Pietersburg'],
  Pietermaritzburg: ['Maritzburg', 'PMB'],
  'East London': ['KuGompo', 'Oos-Londen', 'eMonti'],
  'Graaff-Reinet': ['Robert Sobukwe'],
  Kariega: ['Uitenhage'],
  Qonce: ["King William's Town"],
  Komani: ['Queenstown'],
  Mthatha: ['Umtata'],
  eMalahleni: ['Witbank'],
};

export const RENAMES = {
  Albertina: 'Albertinia',
  'Graaff Reinet': 'Graaff-Reinet',
  Grahamstown: 'Makhanda',
  'Port Elizabeth': 'Gqeberha',
  Nelspruit: 'Mbombela',
  Uitenhage: 'Kariega',
  Queenstown: 'Komani',
  Witbank: 'eMalahleni',
  Emalahleni: 'eMalahleni',
};
