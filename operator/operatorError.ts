/** Something for the operator to put right, told without a stack trace. */
export class OperatorError extends Error {}
