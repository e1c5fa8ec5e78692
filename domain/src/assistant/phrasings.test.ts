import { expect, test } from 'vitest';
import { understand } from './understand';

const WEDNESDAY = '2027-01-06';
const days = (from, to = from) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });

/** What the questions of each language mean, in their order. They are model-written and model-labelled. */
const MEANINGS = [
  { topic: 'nextShift' },
  { topic: 'shifts', period: days('07') },
  { topic: 'shifts', period: days('09') },
  { topic: 'shifts', period: days('11', '17') },
  { topic: 'shifts', period: days('20') },
  { topic: 'hours', period: days('01', '31') },
  { topic: 'daysOff', period: days('09', '10') },
  { topic: 'daysOff' },
  { topic: 'requests' },
  { topic: 'tips' },
  { topic: 'colleagues', period: days('06') },
  { topic: 'change', period: days('08') },
  { topic: 'unknown' },
];

const QUESTIONS = {
  en: `when do u need me again | what time am i starting tmrw | have I got anything on Saturday night
    | what's my rota looking like next week | Am I down for the 20th? | total hours for this month please
    | do I get the weekend off | when's my next day off | has the boss answered about my vacation yet
    | anything I should watch out for | who's on with me tonight | swap my Friday shift | where are the napkins`,
  de: `wann muss ich wieder ran | um wieviel uhr fange ich morgen an | bin ich Samstagabend eingeteilt
    | wie sieht's kommende Woche aus | Muss ich am 20. arbeiten? | auf wie viele Stunden komme ich diesen Monat
    | hab ich am Wochenende frei | wann ist mein nächster freier Tag | ist mein Urlaub schon durch
    | worauf sollte ich achten | mit wem arbeite ich heute Abend | tausch meine Schicht am Freitag | wo sind die Servietten`,
  pt: `quando volto ao trabalho | a que horas entro amanhã | estou de serviço no sábado à noite
    | como está a minha escala para a semana que vem | Trabalho no dia 20? | quantas horas faço este mês
    | tenho folga no fim de semana | quando é a minha próxima folga | já responderam às minhas férias
    | a que devo ter atenção | quem está comigo hoje à noite | troca o meu turno de sexta-feira | onde estão os guardanapos`,
  es: `cuándo me toca otra vez | a qué hora entro mañana por la mañana | curro el sábado por la noche
    | cómo tengo la semana que viene | ¿Trabajo el día 20? | cuántas horas hago este mes
    | libro este finde | cuál es mi próximo día libre | me han dado ya las vacaciones
    | qué debería tener en cuenta | con quién estoy esta noche | cámbiame el turno del viernes | dónde están las servilletas`,
  tr: `bir daha ne zaman işe geleceğim | yarın saat kaçta başlıyorum | cumartesi akşamı vardiyam var mı
    | haftaya programım nasıl | Ayın 20'sinde çalışıyor muyum? | bu ay toplam kaç saatim var
    | hafta sonu boş muyum | bir sonraki izin günüm ne zaman | yıllık iznim onaylandı mı
    | nelere dikkat etmeliyim | bu akşam kiminle çalışıyorum | cuma vardiyamı değiştir | peçeteler nerede`,
  pl: `kiedy znowu idę do pracy | o której godzinie jutro zaczynam | czy mam zmianę w sobotę wieczorem
    | jak wygląda mój grafik na przyszły tydzień | Czy pracuję 20 stycznia? | ile godzin wychodzi mi w tym miesiącu
    | mam wolny weekend | kiedy mam najbliższy dzień wolny | co z moim urlopem
    | na co powinnam uważać | z kim dziś pracuję | zamień moją zmianę w piątek | gdzie są serwetki`,
  ro: `când mai vin la muncă | la ce oră încep mâine | sunt de tură sâmbătă seara
    | cum arată programul meu săptămâna viitoare | Lucrez pe 20? | câte ore fac luna asta
    | sunt liberă în weekend | când e următoarea mea zi liberă | ce se aude cu concediul meu
    | la ce ar trebui să fiu atent | cu cine lucrez diseară | mută-mi tura de vineri | unde sunt șervețelele`,
  it: `quando torno al lavoro | a che ora attacco domani | sono di turno sabato sera
    | com'è messa la settimana prossima | Lavoro il 20? | quante ore faccio questo mese
    | sono libera nel fine settimana | quand'è il mio prossimo giorno di riposo | mi hanno dato le ferie
    | a cosa devo stare attento | con chi sono stasera | spostami il turno di venerdì | dove sono i tovaglioli`,
  fr: `je reprends quand | je commence à quelle heure demain | est-ce que je bosse samedi soir
    | c'est quoi mon planning la semaine prochaine | Je travaille le 20 ? | je fais combien d'heures ce mois-ci
    | je suis de repos ce week-end | c'est quand mon prochain jour de congé | mes vacances sont validées
    | à quoi dois-je faire attention | je suis avec qui ce soir | échange mon service de vendredi | où sont les serviettes`,
};

/** Measures how the words carry over to new phrasings. Add no word for the sake of one of these. */
const UNTUNED_QUESTIONS = {
  en: `when am I back in | do you have me down for tomorrow | sat shift times pls | show me all of next week
    | what am I doing on Jan 20 | how many hrs have they given me this month | is my weekend free
    | when can I finally stay home | did my time off go through | is there anything wrong with my schedule
    | who is closing today | I want to give away my Friday shift | how do I descale the coffee machine`,
  de: `wann bin ich das nächste Mal dran | hab ich morgen Früh- oder Spätschicht | bis wann geht's am Samstag
    | zeig mir den Plan für nächste Woche | was ist am 20.1. | wieviele Std sind es im Januar
    | ist das Wochenende bei mir frei | an welchen Tagen muss ich nicht arbeiten | hat der Chef meinen Wunschtag gesehen
    | fällt dir an meinem Plan was auf | wer macht heute die Bar | kannst du Freitag für mich absagen | wie entkalke ich die Maschine`,
  pt: `qual é o meu turno seguinte | amanhã tenho de ir | a que horas saio sábado | mostra a próxima semana
    | o que tenho a 20 de janeiro | total de horas em janeiro | vou folgar este fim de semana | em que dias fico em casa
    | o chefe já viu o meu pedido | vês algo estranho no meu horário | quem fecha hoje | quero passar o turno de sexta a outro
    | como limpo a máquina de café`,
  es: `cuándo vuelvo al curro | mañana voy o no | hasta qué hora estoy el sábado | enséñame la próxima semana
    | qué tengo el 20 de enero | total de horas en enero | tengo el fin de semana libre | qué días descanso
    | ha visto el jefe mi solicitud | ves algo raro en mi horario | quién cierra hoy | quítame el turno del viernes
    | cómo limpio la cafetera`,
  tr: `sıradaki mesaim ne zaman | yarın gelmem gerekiyor mu | cumartesi kaça kadar çalışıyorum | gelecek haftayı göster
    | 20 Ocak'ta ne var | ocak ayında kaç saat çalışacağım | bu hafta sonu izinli miyim | hangi günler evdeyim
    | müdür talebime baktı mı | programımda bir terslik var mı | bugün kapanışta kim var | cuma günkü vardiyamı iptal eder misin
    | kahve makinesi nasıl temizlenir`,
  pl: `kiedy mam kolejną zmianę | czy jutro muszę być | do której jestem w sobotę | pokaż następny tydzień
    | co mam 20.01 | suma godzin w styczniu | czy w ten weekend mam wolne | w które dni nie pracuję
    | czy szef widział mój wniosek | czy coś jest nie tak z moim grafikiem | kto dzisiaj zamyka | chcę oddać piątkową zmianę
    | jak wyczyścić ekspres`,
  ro: `care e tura mea următoare | mâine trebuie să fiu acolo | până la cât stau sâmbătă | arată-mi săptămâna următoare
    | ce am pe 20 ianuarie | total ore în ianuarie | am weekendul liber | în ce zile stau acasă
    | a văzut șeful cererea mea | e ceva în neregulă cu programul meu | cine închide azi | vreau să dau tura de vineri altcuiva
    | cum curăț espressorul`,
  it: `quando rientro | domani devo esserci | fino a che ora sono sabato | fammi vedere la prossima settimana
    | cosa ho il 20 gennaio | totale ore di gennaio | questo weekend riposo | in quali giorni sto a casa
    | il capo ha visto la mia richiesta | c'è qualcosa che non va nei miei turni | chi chiude oggi | toglimi il turno di venerdì
    | come pulisco la macchina del caffè`,
  fr: `c'est quand que je retravaille | je dois être là demain | je finis à quelle heure samedi | montre-moi la semaine qui vient
    | j'ai quoi le 20 janvier | total des heures en janvier | j'ai mon week-end de libre | quels jours je ne travaille pas
    | le chef a vu ma demande | il y a un souci dans mon planning | qui ferme aujourd'hui | enlève mon service de vendredi
    | comment nettoyer la machine à café`,
};

/** The questions that are not understood as they are meant. */
function missesIn([language, questions]) {
  const asked = questions.split('|').map((question) => question.trim());
  expect(asked).toHaveLength(MEANINGS.length);
  return asked.filter((question, index) => {
    const { topic, period } = understand(question, language, WEDNESDAY);
    return JSON.stringify({ topic, period }) !== JSON.stringify(MEANINGS[index]);
  });
}

test.each(Object.entries(QUESTIONS))('everyday questions in %s are understood', (language, questions) => {
  expect(missesIn([language, questions])).toEqual([]);
});

test('of 117 phrasings that the words were not tuned to, at most 25 are missed', () => {
  const misses = Object.entries(UNTUNED_QUESTIONS).flatMap(missesIn);
  expect(misses.length, misses.join('\n')).toBeLessThanOrEqual(25);
});
