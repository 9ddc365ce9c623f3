export const STATUS = { inProgress: 'in_progress', final: 'final' };

export const isFinal = (game) => game.status === STATUS.final;
export const isInProgress = (game) => game.status === STATUS.inProgress;
