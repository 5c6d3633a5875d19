from inflection import camelize


def to_camel_case(name: str) -> str:
    return camelize(name, uppercase_first_letter=False)
