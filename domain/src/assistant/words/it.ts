import type { Vocabulary } from '../vocabulary';

export const it: Vocabulary = {
  phrases: {
    work: `turno, lavor*, lavorato, inizi*, cominc*, attacc*, stacc*, finisc*, entro, servizio,
      che ora, mi tocca, devo venire`,
    schedule: 'turni, orari*, programma, che giorni, quali giorni',
    hours: 'ore, quanto tempo',
    off: 'liber*, ripos*, non lavoro',
    request: 'richiest*, domanda di, approv*, rifiut*, respint*, accett*, in attesa, in sospeso',
    leave: 'ferie, vacanz*, permess*',
    sick: 'malat*',
    preferredDay: 'preferit*, preferenz*',
    tips: 'consigl*, sugger*, dritt*, abbastanza, riposo tra, troppo, attenzione, attent*, problem*',
    pay: 'stipendio, paga*, salario, guadagn*, soldi, straordinari*',
    colleagues: 'chi, colleg*, qualcuno, lavora',
    change: `annulla, annullare, cancella, cancellare, elimina, cambia, cambiami, cambiare, scambia*, sposta, spostami,
      spostare, aggiungi, prendere, chiedere`,
    unrelated: 'meteo, che tempo, piov*, menu, clienti, prenotazion*, consegn*, ricett*',
    help: 'aiut*, ciao, buongiorno, buonasera, salve, cosa puoi, cosa sai',
    thanks: 'grazie',
    days: 'giorni',
    week: 'settimana, settimane',
    weekend: 'fine settimana, weekend, week end',
    month: 'mese',
    this: 'quest*',
    next: 'prossim*, successiv*',
    afterNext: 'dopo la prossima',
    last: 'scors*, ultim*, passat*, precedente',
    ago: 'fa',
    pastTense: 'lavorato, avevo, ho fatto',
    nothing: 'alle #, ore #',
  },
  series: {
    nearDay: `altro ieri, altroieri; ieri; oggi, stasera, stamattina, stanotte; domani, domattina;
      dopodomani, dopo domani`,
    weekday: 'lunedì; martedì; mercoledì; giovedì; venerdì; sabato; domenica',
    monthName: `gennaio; febbraio; marzo; aprile; maggio; giugno; luglio; agosto; settembre; ottobre;
      novembre; dicembre`,
    smallNumber: 'una; due; tre; quattro',
  },
};
