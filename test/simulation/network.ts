/**
 * Holds every request until the run decides its fate. Only one task runs at a time, from one
 * request to its next, so the order of events depends on nothing but the dice.
 */
export class Network {
  /** Requests whose senders are waiting. One that the server has handled holds its `reply`. */
  inFlight = [];
  /** Requests that nobody waits for any more, and that may arrive all the same. */
  strays = [];
  #running;

  carry(sender, request) {
    return new Promise((answer) => {
      this.inFlight.push({ sender, request, answer });
      this.#running.resolve(this.inFlight.at(-1));
    });
  }

  /** Resolves to the task's first message, or to nothing if it ends without one. */
  start(task) {
    return this.#untilQuiet(() =>
      task().then(
        () => this.#running.resolve(),
        (error) => this.#running.reject(error),
      ),
    );
  }

  /** Resolves to the next message of the same task, if it has one. */
  answer(message, reply) {
    this.inFlight = this.inFlight.filter((other) => other !== message);
    return this.#untilQuiet(() => message.answer(reply));
  }

  abandon(sender) {
    this.strays.push(...this.inFlight.filter((each) => each.sender === sender && !each.reply));
    this.inFlight = this.inFlight.filter((each) => each.sender !== sender);
  }

  #untilQuiet(resume) {
    return new Promise((resolve, reject) => {
      this.#running = { resolve, reject };
      resume();
    });
  }
}
