import type { Vocabulary } from '../vocabulary';

export const es: Vocabulary = {
  phrases: {
    work: `turno, trabaj*, trabajé, curr*, entro, entrar, empiez*, comienz*, salgo, salir,
      termino, acabo, me toca, tengo que ir, qué hora`,
    schedule: 'turnos, horario*, cuadrante, qué días',
    hours: 'horas, cuánto tiempo',
    off: 'libr*, descanso, descansar, fiesta, no trabajo',
    request: 'solicitud*, petici*, aprob*, rechaz*, deneg*, acept*, conced*, pendiente*, estado',
    leave: 'vacaciones, permiso*',
    sick: 'baja, enferm*',
    preferredDay: 'preferid*, preferencia*',
    tips: `consejo*, sugerencia*, recom*, aconsej*, tip, tips, suficiente*, descanso entre,
      demasiad*, problema*, en cuenta, cuidado`,
    pay: 'sueldo, salario, nómina, cobr*, gano, ganado, ganar*, pag*, dinero, horas extra*',
    colleagues: 'quién*, compañer*, alguien, trabaja',
    change: `cancela, cancelar, borra*, elimina*, cambia, cambiar*, cámbiame, mueve, mover, pedir,
      pide, solicitar`,
    unrelated:
      'el tiempo, tiempo hace, tiempo hará, llov*, llueve, menú, clientes, reserva*, entrega*, receta*',
    help: 'ayuda*, hola, buenos días, buenas, qué puedes',
    thanks: 'gracias',
    days: 'días',
    week: 'semana, semanas',
    weekend: 'fin de semana, finde',
    month: 'mes',
    this: 'esta, este',
    next: 'próxim*, que viene, siguiente*',
    afterNext: 'después de la próxima',
    last: 'pasad*, últim*, anterior',
    ago: 'hace',
    pastTense: 'trabajé, tuve, hice',
    nothing: 'las #, la mañana',
  },
  series: {
    nearDay: `anteayer, antes de ayer; ayer, anoche; hoy, esta mañana, esta tarde, esta noche;
      mañana; pasado mañana`,
    weekday: 'lunes; martes; miércoles; jueves; viernes; sábado*; domingo*',
    monthName:
      'enero; febrero; marzo; abril; mayo; junio; julio; agosto; septiembre; octubre; noviembre; diciembre',
    smallNumber: 'una; dos; tres; cuatro',
  },
};
