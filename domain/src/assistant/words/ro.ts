import type { Vocabulary } from '../vocabulary';

export const ro: Vocabulary = {
  phrases: {
    work: `tura, turei, schimb, schimbul, lucr*, am lucrat, munc*, serviciu, încep*, intru,
      termin*, ies, ce oră, programat*, să vin`,
    schedule: 'ture, turele, schimburi*, program, programul, orar*, grafic*, ce zile',
    hours: 'ore, orele, cât timp',
    off: 'liber*, nu lucrez',
    request: 'cerer*, solicit*, aprob*, respin*, accept*, așteptare, stare*, status*',
    leave: 'concedi*, vacanț*',
    sick: 'concedi* medical*, medical*, boln*, boală',
    preferredDay: 'preferat*, preferinț*',
    tips: 'sfat*, sugesti*, recoman*, pont, ponturi, odihn*, prea mult, atent*, problem*',
    pay: 'salari*, câștig*, bani*, plat*, ore suplimentare',
    colleagues: 'cine, coleg*, cineva, lucrează',
    change: 'anulea*, anulez, șterge*, schimbă, să schimb, mută, modifică, adaugă, să iau, să cer',
    unrelated: 'vreme*, plou*, meniu*, clienți*, rezerv*, livr*, rețet*',
    help: 'ajut*, salut*, bună, ce poți',
    thanks: 'mulțum*, mersi',
    days: 'zile',
    week: 'săptămân*',
    weekend: 'weekend*, week end*, sfârșit* de săptămână',
    month: 'luna, lunii',
    this: 'asta, ăsta, aceast*, acest*',
    next: 'viito*, următo*, care vine',
    afterNext: 'de după următoarea',
    last: 'trecut*, ultim*, anterio*',
    ago: 'acum, în urmă',
    pastTense: 'am lucrat, am avut',
    nothing:
      'ora #, mai am, mai e, mai este, mai sunt, mai mult*, mai devreme, mai târziu, cea mai, când mai',
  },
  series: {
    nearDay: 'alaltăieri; ieri, aseară; azi, astăzi, diseară, deseară, seara asta; mâine; poimâine',
    weekday: 'luni, lunea; marți, marțea; miercur*; joi, joia; viner*; sâmbăt*; duminic*',
    monthName: `ianuarie; februarie; martie; aprilie; mai; iunie; iulie; august; septembrie; octombrie;
      noiembrie; decembrie`,
    smallNumber: 'o; două; trei; patru',
  },
};
