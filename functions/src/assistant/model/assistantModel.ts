export interface Prompt {
  /** Our own words. Nothing that a user wrote goes here. */
  instructions: string;
  input: string;
  /** A JSON Schema that the reply must follow. */
  schema?: object;
}

export interface AssistantModel {
  complete(prompt: Prompt): Promise<string>;
}
