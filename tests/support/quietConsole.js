// A test fails if anything logs a warning or an error, as React does for an update outside act().
// One that expects such a message replaces the method with `jest.spyOn(…).mockImplementation(…)`.
import { format } from 'node:util';

const logged = [];

for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...parts) => {
    logged.push(format(...parts).split('\n')[0]);
    print(...parts);
  };
}

afterEach(() => expect({ logged: logged.splice(0) }).toEqual({ logged: [] }));
