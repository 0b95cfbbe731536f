/** Something that the developer must put right first. It is shown as one line, with no stack. */
export class SetupError extends Error {}
