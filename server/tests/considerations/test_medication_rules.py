import pytest

from tidemark.considerations.medication_rules import load_rule_table, match_medication

MORNING_HOLD = ("hold", "Skip the morning dose; practice varies", 1)
PRESCRIBER_ONLY = ("continue", "Change only with the prescriber", 0)
RULE_CASES = {
    "betaBlocker": ("metoprolol", "Lopressor", ("continue", "Take with a sip of water", 0)),
    "inhaler": ("albuterol", "Ventolin", ("continue", "Use as usual, and bring it to the visit", 0)),
    "seizureDrug": ("levetiracetam", "Keppra", ("continue", "Take on time, with a sip of water", 0)),
    "thyroidDrug": ("levothyroxine", "Synthroid", ("continue", "Take with a sip of water", 0)),
    "steroid": ("prednisolone", "Orapred", ("continue", "Take the usual dose", 0)),
    "anticoagulant": ("apixaban", "Eliquis", PRESCRIBER_ONLY),
    "antiplatelet": ("clopidogrel", "Plavix", PRESCRIBER_ONLY),
    "aceInhibitor": ("lisinopril", "Zestril", MORNING_HOLD),
    "angiotensinReceptorBlocker": ("losartan", "Cozaar", MORNING_HOLD),
    "sulfonylurea": ("glipizide", "Glucotrol", MORNING_HOLD),
    "metformin": ("metformin", "Glucophage", MORNING_HOLD),
    "stimulant": ("methylphenidate", "Ritalin", MORNING_HOLD),
    "sglt2Inhibitor": ("empagliflozin", "Jardiance", ("stop", "Last dose 3 days before", 3)),
    "ertugliflozin": ("ertugliflozin", "Steglatro", ("stop", "Last dose 4 days before", 4)),
    "insulin": ("insulin glargine", "Lantus", ("adjust", "The provider writes the dose", 0)),
    "glp1Agonist": (
        "semaglutide",
        "Ozempic",
        ("adjust", "Usually continue; a 24-hour liquid diet depends on risk", 0),
    ),
}


def get_draft(name):
    match = match_medication(name)
    return match.action, match.instruction, match.hold_days


def test_every_rule_has_a_case():
    assert set(load_rule_table().rules) == set(RULE_CASES)


@pytest.mark.parametrize(("generic_name", "brand_name", "expected"), RULE_CASES.values(), ids=RULE_CASES)
def test_rule_applies_to_generic_and_brand_names(generic_name, brand_name, expected):
    assert [get_draft(generic_name), get_draft(brand_name)] == [expected, expected]


def test_every_listed_name_has_an_action():
    names = [
        name
        for rule in load_rule_table().rules.values()
        for generic_name, aliases in rule.drugs.items()
        for name in (generic_name, *aliases)
    ]

    assert [name for name in names if match_medication(name).action is None] == []


@pytest.mark.parametrize(
    "name",
    [
        "METFORMIN",
        "  metFORMIN  500 mg ",
        "metformin500mg",
        "1,000mg Metformin twice a day",
        "Metformin HCl ER 750 MG tablets",
        "metformin extended-release",
        "Glucophage® XR",
        "Glucophage™ (metformin)",
        "Metformina 850",
    ],
)
def test_name_matches_as_people_type_it(name):
    assert get_draft(name) == MORNING_HOLD


@pytest.mark.parametrize(
    ("name", "expected_action"),
    [
        ("Toprol-XL 25", "continue"),
        ("Levothyroxine 50 µg", "continue"),
        ("Adderall XR", "hold"),
        ("Losartán", "hold"),
        ("Humulin N U-100", "adjust"),
        ("Advair Diskus 250/50", "continue"),
        ("lisinopril-HCTZ 20/12.5", "hold"),
        ("amlodipine/benazepril", "hold"),
        ("Janumet XR", "hold"),
    ],
)
def test_release_forms_and_combination_products_match(name, expected_action):
    assert match_medication(name).action == expected_action


@pytest.mark.parametrize("name", ["Synjardy XR", "empagliflozin and metformin"])
def test_combination_takes_its_longest_hold_period(name):
    assert get_draft(name) == ("stop", "Last dose 3 days before", 3)


def test_combination_with_one_action_has_both_instructions():
    assert match_medication("Soliqua 100/33").instruction == (
        "The provider writes the dose. Usually continue; a 24-hour liquid diet depends on risk"
    )


@pytest.mark.parametrize(
    "name",
    ["Melatonin", "metfor", "lisinoprill", "pril", "metronidazole", "Januvia", "amlodipine", "inhaler", "10"],
)
def test_unlisted_or_partial_name_is_not_guessed(name):
    assert get_draft(name) == (None, "", 0)


def test_known_drug_does_not_decide_for_an_unknown_one_beside_it():
    assert get_draft("phentermine/topiramate") == (None, "Mentions topiramate (continue)", 0)


def test_drugs_with_different_actions_in_one_name_get_no_action():
    assert get_draft("lisinopril and metoprolol") == (
        None,
        "Mentions metoprolol (continue), lisinopril (hold)",
        1,
    )
