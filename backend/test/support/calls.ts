/** The input of a call about one record. */
export const on = ({ id }, body) => ({ params: { id }, body });

/** What a refused `attempt` matches. */
export const refusal = (status, code, details) => ({ status, error: { code, ...details } });

export const notificationsOf = async (person, type) =>
  (await person.call('GET /notifications')).filter((one) => one.type === type);
