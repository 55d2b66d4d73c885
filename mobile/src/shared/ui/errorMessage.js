export const errorMessage = (error) => error?.message || 'Something went wrong. Try again.';
