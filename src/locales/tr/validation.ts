export const validation = {
  email: 'ad@universite.edu.tr biçiminde bir e-posta adresi girin.',
};
