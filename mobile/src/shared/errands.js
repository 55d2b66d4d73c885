// The camera, the picker and the system's prompts look to the app like being left. The app lock
// tells the two apart by whether an errand is under way.
let underWay = 0;

export const isOnErrand = () => underWay > 0;

export async function duringErrand(work) {
  underWay += 1;
  try {
    return await work();
  } finally {
    underWay -= 1;
  }
}
