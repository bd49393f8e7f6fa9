import {Observable} from '../standins/Observable';

interface Prompt<Question> {
  question: Question;
  answer(yes: boolean): void;
}

/** Questions that the system puts to the owner, one at a time. */
export class Prompts<Question> {
  /** The first is the one on screen. */
  readonly open = new Observable<Prompt<Question>[]>([]);
  /** When set, the owner gives this answer at once. */
  standingAnswer: boolean | null = null;

  async ask(question: Question): Promise<boolean> {
    return (
      this.standingAnswer ??
      new Promise(resolve => {
        const prompt: Prompt<Question> = {
          question,
          answer: yes => {
            this.open.set(this.open.get().filter(other => other !== prompt));
            resolve(yes);
          },
        };
        this.open.set([...this.open.get(), prompt]);
      })
    );
  }
}
