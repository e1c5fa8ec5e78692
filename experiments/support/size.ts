/** Experiments are quick, unless `FULL=1` asks for their full size. */
export const sized = ({ quick, full }) => (process.env.FULL ? full : quick);
