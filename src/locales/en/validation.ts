export const validation = {
  email: 'Enter an e-mail address, such as name@university.edu.',
};
