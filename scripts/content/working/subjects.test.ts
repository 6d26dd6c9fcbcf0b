import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { checkWorking } from './index';

/** Prettier cannot parse this command inside a raw template. */
const BRACE = '\\underbrace';

/** Each line holds «what is right¦a slip¦another slip». */
const SUBJECTS: Record<string, string> = {
  arithmetic: String.raw`
    7 \times 8 = «56¦54¦-56¦560»
    2^{40} = «1099511627776¦1099511627777»
    \frac{10}{3} = «3.33¦3.34¦3»
    \dfrac{1}{2} + \tfrac13 = «\frac56¦\frac25»
    2\frac{1}{2} + 1\tfrac{3}{4} = «4\frac14¦3\frac14»
    -2\frac{1}{2} = «-2.5¦-1.5¦-1»
    -3^2 + (-3)^2 = «0¦18»
    0.1 + 0.2 - 0.3 = «0¦0.1»
    (3)(4) = «12¦34»
    9.81(2) = «19.62¦19.26¦9.812»
    2\left[3 + 4\big(5 - 1\big)\right] = «38¦36».
    12 \div 3 \times 2 = «8¦2»,
    2.5 \times 4 = «10¦10.1¦11»
    0.5 \times 5 = «2.5¦3¦2.6»
    \frac{1}{2}(4)(9) = 0.5 \times «36¦38»
    \frac{2}{3} = «0.666¦0.664»\ldots
    0.\overline{3} = «\frac{1}{3}¦\frac{3}{10}»
    \frac{1}{6} = «0.1\overline{6}¦0.\overline{16}»
    35 \times 35 \approx «1200¦1300¦1000»
    35 \times 35 = «1225¦1200»
    49 \times 21 \approx 50 \times «20¦30»
    «19.6¦19.8» = 2(9.81)
    \boxed{x = 3 + 4 = \mathbf{«7¦8»}}
    \frac{\cancel{3} \cdot 4}{\cancel{3} \cdot 5} = \boxed{«0.8¦0.6»}
    ${BRACE}{2 \cdot 3}_{\text{first}} + ${BRACE}{4}_{b = 4} = «10¦11»
    12 : 18 = «2 : 3¦3 : 2»
    \gcd(252,105) = «21¦7»
    \operatorname{lcm}(4, 6) = «12¦24»
    |-3| + \lvert 2 - 7 \rvert = «8¦2»`,
  'algebra and trigonometry': String.raw`
    \sqrt{50} = «5\sqrt2¦7¦2\sqrt{5}»
    \sqrt[3]{-27} + 8^{2/3} = «1¦7»
    \frac{5 \pm \sqrt{25 - 16}}{2} = \frac{5 \pm «3¦9»}{2}
    \log 1000 + \log_2 8 \cdot 3 = «12¦9»
    \ln 2 / 0.05 \approx «13.9¦3.69»
    100e^{-0.5} \approx «60.7¦164.9¦61.7»
    e^2 \approx «7.39¦7.93»
    \sin 30^\circ \times 4 = «2¦-3.95»
    \sin^2 40^{\circ} + \cos^2 40^{\circ} = «1¦2»
    \cos 90^\circ = «0¦1»
    \cos\frac{\pi}{3} = «\frac12¦\frac{\sqrt3}{2}»
    \tan^{-1}(3/4) = «36.9¦53.1¦0.64»^\circ
    180^\circ - \arctan\left(\frac{3}{4}\right) \approx «143¦144»^\circ
    \sin^{-1}\left(\frac{1}{1.33}\right) \approx «48.8¦41.2»^\circ
    \frac{\pi}{6} = «30¦60»^\circ
    150^\circ \times \frac{\pi}{180} = \frac{«5¦7»\pi}{6}`,
  'vectors and matrices': String.raw`
    (1, 2) + 2(3, 4) = (7, «10¦8»)
    \langle 1, 2, 3 \rangle \cdot \langle 4, -5, 6 \rangle = «12¦32»
    \langle 1,2,3\rangle \times \langle 3,4,5\rangle = \langle -2,«4¦-4»,-2\rangle
    \|\langle 3, 4 \rangle\| = «5¦7»
    \frac{1}{3}(1, 2) \approx (0.33, «0.67¦0.76»)
    \begin{vmatrix} 1 & 2 \\ 3 & 4 \end{vmatrix} = «-2¦2»
    \begin{pmatrix}1\\2\end{pmatrix}\cdot\begin{pmatrix}3\\4\end{pmatrix} = «11¦10»
    \det\begin{bmatrix} 2 & 1 \\ 1 & 3 \end{bmatrix} = «5¦7»
    \begin{pmatrix}1&2\\3&4\end{pmatrix}\begin{pmatrix}1\\2\end{pmatrix} = \begin{pmatrix}5\\«11¦10»\end{pmatrix}
    \begin{bmatrix}1&2\\3&4\end{bmatrix}^{-1} = «-¦»\frac12\begin{bmatrix}4&-2\\-3&1\end{bmatrix}`,
  physics: String.raw`
    \Delta x = \frac{0 - 24^2}{2(-6)} = «48¦-48¦96»\ \text{m}
    (2\ \text{kg})(9.81\ \text{m/s}^2) = «19.6¦19.9»\ \text{N}
    \tfrac12 (4\,\mathrm{kg})(3\,\mathrm{m\,s^{-1}})^2 = «18¦6»\,\mathrm{J}
    2(1.6 \times 10^{-19}) = «3.2 \times 10^{-19}¦3.2 \times 10^{-18}¦3.4 \times 10^{-19}¦0»\ \text{C}
    2 \times 1.6e-19 = «3.2e-19¦1.6e-19»
    \frac{(6.626\times10^{-34})(3.00\times10^8)}{500\times10^{-9}} = «3.98¦3.89»\times10^{-19}\ \text{J}
    5\ \text{eV} = «8.00¦8.20» \times 10^{-19}\ \text{J}
    72\ \text{km/h} = «20¦25»\ \text{m/s}
    1\ \text{h} = «3600¦360»\ \text{s}
    2.5\ \text{km} = «2500¦2540»\ \text{m}
    2.5\ \text{h} = 2.5 \times 60 = «150¦160»\ \text{min}
    50\ \text{cm}^2 = «0.005¦0.5»\ \text{m}^2
    9.81 \times 1250 = «12{,}300¦12{,}400»\ \text{N}
    100\cos 30^\circ = «87¦50»\ \text{N}
    3000\ \text{rpm} = «314¦341»\ \text{rad/s}
    \frac{10\ \text{kN}}{200\ \text{mm}^2} = «50¦5»\ \text{MPa}`,
  chemistry: String.raw`
    25^\circ\text{C} = «298¦299¦248»\ \text{K}
    100\,^\circ\text{C} = «212¦132»\,^\circ\text{F}
    \frac{36.0\ \text{g}}{18.02\ \text{g/mol}} = «2.00¦2.10»\ \text{mol}
    (50\ \text{g})(4.18\ \text{J/(g}\cdot{}^\circ\text{C)})(20\ ^\circ\text{C}) = «4.18¦41.8»\ \text{kJ}
    \frac{(2)(0.08206\ \text{L}\cdot\text{atm}/(\text{mol}\cdot\text{K}))(300)}{10} = «4.92¦4.29»\ \text{atm}
    \text{pH} = -\log(2.5 \times 10^{-4}) = «3.60¦3.40¦-3.60»
    \frac{0.005}{0.2} = «25¦250»\ \text{mL}
    (0.100\ \text{M})(25.0\ \text{mL}) = «2.50¦2.60» \times 10^{-3}\ \text{mol}
    4\ \cancel{\text{mol}} \times \frac{44\ \text{g}}{1\ \cancel{\text{mol}}} = «176¦11»\ \text{g}
    3\ \text{mol} \times 18\ \frac{\text{g}}{\text{mol}} = «54¦45»\ \text{g}`,
  circuits: String.raw`
    0.025\ \text{A} = «25¦250¦2.5»\ \text{mA}
    \frac{12\ \text{V}}{4\ \text{k}\Omega} = «3¦30»\ \text{mA}
    \frac{12}{4000} = «3¦0.3»\ \text{mA}
    12\ \text{V} / 4\ \mathrm{k\Omega} = «0.003¦0.03»\ \text{A}
    (10\ \text{k}\Omega)(4.7\ \mu\text{F}) = «47¦4.7»\ \text{ms}
    2 + 6 \parallel 3 = «4¦2.18»\ \Omega
    6\,\Omega \,\|\, 3\,\Omega \,\|\, 2\,\Omega = «1¦11»\,\Omega
    3 + j4 = 5\angle «53.1¦36.9¦-53.1¦53.4»^\circ
    10\angle{-30^\circ} = 8.66 «-¦+» j5
    \frac{10\angle 0^\circ}{5\angle 53.1^\circ} = 2\angle «-53.1¦53.1»^\circ\ \text{A}
    (3 + 4i)(1 - 2i) = «11 - 2i¦-5 - 2i»
    (3 + 4i)(3 - 4i) = «25¦-7»
    |3 - j4| = «5¦7»
    \frac{1}{j(1000)(10^{-5})} = «-¦»j100\ \Omega
    2\pi(60) = «377¦376»\ \text{rad/s}
    20\log_{10}(100) = «40¦20»\ \text{dB}`,
  finance: String.raw`
    \$1{,}234.50 + \$765.50 = \$«2{,}000.00¦2{,}010.00»
    1,234 + 1\,000 = «2,234¦2,243»
    2(1,234) = «2,468¦2,486»
    1000(1.05)^{10} = \$«1{,}628.89¦1{,}638.89¦1{,}628.98»
    25{,}000(1.6289) = «40{,}722.37¦40{,}732.37»
    200 \times 1.08 = «216.00¦216.50»
    \frac{200000(0.005)}{1 - 1.005^{-360}} \approx \$«1199.10¦1191.10»
    0.25 = «25¦2.5¦0.25»\%
    \frac{3}{12} = «25¦0.25»\%
    \frac{3}{12} \times 100 = «25¦40»\%
    0.05 = 0.05 \times 100 = «5¦50»\%
    4\% + 1.2(10\% - 4\%) = «11.2¦12.2»\%
    20\% \text{ of } 50 = «10¦1000»
    40{,}000 \times \$30 = \$«1.2¦12»\text{ million}
    \$300 - \$450 = «-¦»\$150`,
  'statistics and computing': String.raw`
    \binom{52}{5} = «2{,}598{,}960¦2{,}598{,}690»
    \frac{10!}{3!\,7!} = «120¦720»
    \binom{5}{2}(0.3)^2(0.7)^3 = «0.3087¦0.3078»
    z = \frac{52.3 - 50}{8/\sqrt{40}} \approx «1.82¦1.28»
    50 \pm 1.96(2) = (46.08, «53.92¦52.92»)
    \lceil \log_2 1000 \rceil = «10¦9»
    \left\lceil \left(\frac{1.96 \cdot 15}{2}\right)^2 \right\rceil = «217¦216»
    \lfloor 0.3 / 0.1 \rfloor = «3¦2»
    17 \bmod 5 = «2¦3»
    2^{12}\ \text{bytes} = «4¦8»\ \text{KB}
    \frac{1500 \times 8\ \text{bits}}{10\ \text{Mbps}} = «1.2¦12»\ \text{ms}
    2^8 - 2 = «254¦255»\ \text{hosts}`,
};

const CHOICES = /«(.*)»/;

for (const [subject, table] of Object.entries(SUBJECTS)) {
  describe(`Working in ${subject}`, () => {
    for (const line of table.trim().split(/\n\s*/)) {
      const [before, choices, after] = line.split(CHOICES);
      const [right, ...slips] = choices
        .split('¦')
        .map(choice => before + choice + after);

      it(`confirms ${right} and refuses its slips`, () => {
        const { checked, faults } = checkWorking(right);
        assert.deepEqual(faults, []);
        assert.ok(checked > 0, `skipped ${right}`);
        for (const slip of slips) {
          assert.ok(checkWorking(slip).faults.length > 0, `missed ${slip}`);
        }
      });
    }
  });
}
