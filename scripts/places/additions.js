/** Our own, model-written changes to the GeoNames list. Entries are "name|lat|lng". */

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
};

export const MISSING_PLACES = {
  'Western Cape': 'Hout Bay|-34.043|18.357,Muizenberg|-34.107|18.469,Khayelitsha|-34.04|18.678',
  Gauteng: 'Kempton Park|-26.1|28.233,Melville|-26.175|28.008,Mamelodi|-25.712|28.395',
  'KwaZulu-Natal': 'Umhlanga|-29.727|31.085,Umlazi|-29.967|30.883',
  'Northern Cape': 'Sutherland|-32.394|20.661',
};

export const REGIONS = {
  'Western Cape': 'Garden Route|-34.0|22.8,Cape Winelands|-33.86|18.97,West Coast|-33.09|18.04',
  'KwaZulu-Natal': 'Drakensberg|-29.02|29.42',
  Mpumalanga: 'Panorama Route|-24.93|30.84,Kruger National Park|-24.99|31.59',
  'Eastern Cape': 'Wild Coast|-31.98|29.15',
};
