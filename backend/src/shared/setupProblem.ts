/** A mistake in how a program was set up or called. Its message is all that the operator needs. */
export class SetupProblem extends Error {}
