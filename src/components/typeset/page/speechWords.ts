type Words = ReadonlyMap<string, string>;

/** Reads entries such as `≤⩽ is at most`: the signs, a space, then their words. */
function signs(entries: string): Words {
  return new Map(
    entries
      .trim()
      .split(/\s+\|\s+|\s*\n\s*/)
      .flatMap(entry => {
        const [characters, ...words] = entry.split(' ');
        return [...characters].map(sign => [sign, words.join(' ')] as const);
      }),
  );
}

/** Signs that an operand follows, so that a minus after one is "negative". */
export const OPERATORS = signs(`
  = equals | ≠ is not equal to | ≈≃ is approximately | ≡ is equivalent to
  < is less than | > is greater than | ≪ is much less than | ≫ is much greater than
  ≤⩽ is less than or equal to | ≥⩾ is greater than or equal to
  ≮ is not less than | ≯ is not greater than | ≺ precedes | ≻ succeeds
  ∼ is similar to | ≅ is congruent to | ∝ is proportional to | ≔≜ is defined as
  ∥ parallel to | ⊥ perpendicular to | ∤ does not divide | ∠ angle | △ triangle
  + plus | − minus | ± plus or minus | ∓ minus or plus | ×⋅· times | ∗⋆ star
  ÷ divided by | / over | ∘ composed with | ⊕ x or | ⊗ tensor | ⊙ circled dot | ∙ dot
  ∈ in | ∉ not in | ∋ contains | ∪ union | ∩ intersection | ∖ without
  ⊂ is a subset of | ⊆ is a subset of or equal to | ⊊ is a proper subset of
  ⊃ is a superset of | ⊇ is a superset of or equal to | ⊈ is not a subset of
  ∧& and | ∨ or | ¬ not | ∀ for all | ∃ there exists | ∄ there is no
  ⊢ proves | ⊨ entails | ∴ therefore | ∵ because | ∂ partial | ∇ del
  →⟶ goes to | ←⟵ gets | ↦ maps to | ⇒⟹ implies | ⇐⟸ is implied by
  ↔⟷⇔⟺ if and only if | ⇌⇄ is in equilibrium with | ↑ up | ↓ down
  ( open paren | [ open bracket | { open brace | ⟨ open angle bracket
  ⌊ the floor of | ⌈ the ceiling of | , , | ; ; | : colon
`);

export const OPERANDS = signs(`
  ) close paren | ] close bracket | } close brace | ⟩ close angle bracket
  ⌋ end floor | ⌉ end ceiling | ! factorial | % percent | ° degrees | ′ prime
  ∞ infinity | ∅ the empty set | …⋯⋮⋱ and so on | ℏ h bar | ℓ l | ı i | ȷ j
  ℜ the real part of | ℑ the imaginary part of | ℵ aleph | † dagger | ⊤ top
  # number | _ blank | □■ box | ✓ check | ? question mark | $ dollars
  α alpha | β beta | γ gamma | δ delta | εϵ epsilon | ζ zeta | η eta | θϑ theta
  ι iota | κ kappa | λ lambda | μ mu | ν nu | ξ xi | πϖ pi | ρϱ rho | σς sigma
  τ tau | υ upsilon | φϕ phi | χ chi | ψ psi | ω omega
  Γ capital gamma | Δ capital delta | Θ capital theta | Λ capital lambda
  Ξ capital xi | Π capital pi | Σ capital sigma | Υ capital upsilon
  Φ capital phi | Ψ capital psi | Ω capital omega
`);

export const LARGE_OPERATORS = signs(`
  ∑ the sum | ∏ the product | ⋃ the union | ⋂ the intersection | ∫ the integral
  ∬ the double integral | ∭ the triple integral | ∮∯ the closed integral
`);

export const ACCENTS = signs(`
  ^ hat | ˉ‾ bar | ˙ dot | ¨ double dot | ~ tilde | ˇ check | ˚ ring
`);

export const NUMBER_SETS = signs(`
  N the natural numbers | Z the integers | Q the rational numbers
  R the real numbers | C the complex numbers
`);

export const REACTION_SIGNS = signs(`
  →⟶ yields | ←⟵ is formed from | ↔⟷ is in resonance with
`);

export const BONDS = signs('− single bond | = double bond | ≡ triple bond');

/** Superscripts that are not read as "to the power". */
export const SUPERSCRIPTS: Words = new Map([
  ...signs(`
    2 squared | 3 cubed | ∘° degrees | ′ prime | ∗⋆ star | † dagger | ⊤ transpose
    ⊥ perp | + plus | − minus
  `),
  ['′′', 'double prime'],
  ['′′′', 'triple prime'],
  ['′2', 'prime squared'],
]);

export const FUNCTIONS: Words = new Map(
  Object.entries({
    sin: 'sine',
    cos: 'cosine',
    tan: 'tangent',
    sec: 'secant',
    csc: 'cosecant',
    cot: 'cotangent',
    arcsin: 'arc sine',
    arccos: 'arc cosine',
    arctan: 'arc tangent',
    sinh: 'hyperbolic sine',
    cosh: 'hyperbolic cosine',
    tanh: 'hyperbolic tangent',
    ln: 'natural log',
    log: 'log',
    exp: 'exponential',
    det: 'determinant',
    lim: 'the limit',
    max: 'the maximum',
    min: 'the minimum',
    gcd: 'the greatest common divisor',
  }),
);
