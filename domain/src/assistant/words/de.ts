import type { Vocabulary } from '../vocabulary';

export const de: Vocabulary = {
  phrases: {
    work: `schicht, frühschicht, spätschicht, dienst, frühdienst, spätdienst, arbeit*, gearbeitet,
      eingeteilt, eingeplant, eingetragen, anfang*, fang*, beginn*, ran, dran, rein, kommen,
      da sein, feierabend, schluss, einsatz, uhr`,
    schedule:
      'schichten, dienste, dienstplan*, schichtplan*, arbeitsplan*, plan, arbeitszeiten, welche* tage*',
    hours: 'stunden*, wochenstunden, arbeitsstunden, std, wie lang*, wie viel arbeite',
    off: 'frei, freie*, freihaben, nicht arbeiten, keine schicht*, ruhetag*',
    request: 'antrag*, anträge*, anfrage*, genehmig*, abgelehnt, bewilligt, angenommen, beantragt, status',
    leave: 'urlaub*, ferien',
    sick: 'krank*',
    preferredDay: 'wunsch*',
    tips: `tipp*, tip, rat, ratschl*, hinweis*, empfehl*, empfiehl*, ruhezeit*, genug pause*,
      genug ruhe, zu viel, achten, beachten, problem*`,
    pay: 'lohn*, stundenlohn, gehalt*, verdien*, geld, bezahl*, überstunden, gestempelt',
    colleagues: 'wer, wem, kolleg*, jemand, arbeitet',
    change: `lösch*, tausch*, verschieb*, änder, ändere, ändern, absagen, stornier*, streich*,
      beantrage, beantragen, eintragen, trag, trage, melde mich, krankmelden`,
    unrelated: 'wetter, regne*, speisekarte, gäste, reservierung*, lieferung*, bestand, rezept*',
    help: 'hilfe, hallo, hi, servus, moin, guten morgen, guten tag, was kannst du',
    thanks: 'dank*',
    days: 'tage, tagen',
    week: 'woche, wochen',
    weekend: 'wochenende*',
    month: 'monat, monats',
    this: 'diese*, aktuelle*',
    next: 'nächste*, naechste*, kommende*',
    afterNext: 'übernächste*, uebernaechste*',
    last: 'letzte*, vorige*, vergangene*, zuletzt',
    ago: 'vor',
    pastTense: 'hatte, war, gearbeitet',
    nothing: 'um #, # uhr, am morgen',
  },
  series: {
    nearDay: 'vorgestern; gestern; heute, heut, heute morgen; morgen; übermorgen, uebermorgen',
    weekday: 'montag*; dienstag*; mittwoch*; donnerstag*; freitag*; samstag*, sonnabend*; sonntag*',
    monthName:
      'januar, jänner; februar, feb; märz, maerz; april; mai; juni; juli; august; sept*; okt*; nov*; dez*',
    smallNumber: 'einer; zwei; drei; vier',
  },
};
