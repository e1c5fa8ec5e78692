import type { Vocabulary } from '../vocabulary';

export const tr: Vocabulary = {
  phrases: {
    work: `vardiya*, çalış*, çalıştım, mesai*, iş var, işe, işim, işte*, işbaşı, başl*, çık*, bit*,
      nöbet*, saat kaç*, kaçta`,
    schedule: 'vardiyalar*, program*, çizelge*, plan, planım*, hangi gün*',
    hours: 'kaç saat*, saat*, ne kadar çalış*',
    off: 'boş*, izinli*, izin gün*, tatil*, off, çalışmı*, çalışmadığ*, serbest*',
    request: 'talep*, taleb*, başvuru*, isteğ*, istek*, onay*, red*, kabul*, bekle*',
    leave: 'izin*, izn*',
    sick: 'rapor*, hasta*',
    preferredDay: 'tercih*',
    tips: 'ipucu*, ipuç*, öner*, tavsiye*, dinlen*, dikkat, sorun, sorunlar*',
    pay: 'maaş*, ücret*, kazan*, para, param*, ödeme*, fazla mesai*',
    colleagues: 'kim, kimler*, kimin*, kimle, arkadaş*',
    change: `iptal et*, sil, siler, değiştir, değiştirir, değiştirebil*, değiştirmek, ekle,
      almak istiyorum, alabilir*`,
    unrelated: 'hava*, yağmur*, menü*, müşteri*, rezervasyon*, teslimat*, tarif*',
    help: 'yardım*, merhaba*, selam*, günaydın, ne yapabilirsin',
    thanks: 'teşekkür*, sağ ol*, sağol*',
    days: 'gün, günde',
    week: 'hafta*, haftaya',
    weekend: 'hafta sonu*, haftasonu*',
    month: 'ay, ayki, ayda, ayın',
    this: 'bu',
    next: 'gelecek, sonraki, önümüzdeki, sıradaki, haftaya',
    afterNext: 'öbür',
    last: 'geçen, son, önceki, geçtiğimiz',
    ago: 'önce',
    pastTense: 'çalıştım, mıydı*, miydi*',
    nothing: 'saat #',
  },
  series: {
    nearDay: `evvelsi gün; dün, dünkü; bugün*, bu gün, bu akşam*, bu gece*, bu sabah*; yarın*;
      öbür gün, yarından sonra`,
    weekday: 'pazartesi*; salı*; çarşamba*; perşembe*; cuma*; cumartesi*; pazar*',
    monthName:
      'ocak*; şubat*; mart*; nisan*; mayıs*; haziran*; temmuz*; ağustos*; eylül*; ekim*; kasım*; aralık*',
    smallNumber: 'bir; iki; üç; dört',
  },
};
