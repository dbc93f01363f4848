/* The second face of each family stands in for a phone's fallback to its Chinese system font. */

@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Regular;
  src:
    local('PingFangSC-Regular'), local('Noto Sans CJK SC'),
    local('Microsoft YaHei');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src:
    local('PingFangSC-Medium'), local('Noto Sans CJK SC'),
    local('Microsoft YaHei');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src:
    local('PingFangSC-Semibold'), local('Noto Sans CJK SC Bold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}
