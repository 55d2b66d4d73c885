/** Where there is a mouse there is a real keyboard, on which Enter in any field sends the form. */
export const enterSubmits = !matchMedia('(pointer: coarse)').matches;

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function moveAmongRadios(from, step) {
  const radios = [...from.closest('[role=radiogroup]').querySelectorAll('[role=radio]')];
  radios.at((radios.indexOf(from) + step) % radios.length).focus();
}

/** `onKeyDown` for a radio or a checkbox, to which react-native-web gives only Enter. */
export const choiceKeys = (choose) => (event) => {
  const { key, repeat, target } = event;
  const step = target.matches('[role=radiogroup] [role=radio]') && STEPS[key];
  if (step || key === ' ') event.preventDefault();
  if (step) moveAmongRadios(target, step);
  if (key === ' ' && !repeat) choose();
};
